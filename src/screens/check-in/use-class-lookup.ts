import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ClassScan } from '@/db/repositories/check-ins';
import { getClassSchedule, isOpenForCheckIn, parseClassCode } from '@/domain/check-in';
import { formatDate } from '@/domain/format';
import { parsePartnerCard } from '@/domain/partner-card';
import { UserError } from '@/domain/user-error';
import { useBackendLoader } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-today';
import { BackendError } from '@/services/backend';
import { playHaptic } from '@/services/haptics';

function describeOtherContent(text: string): string {
  const card = parsePartnerCard(text);
  return card
    ? `That is ${card.name}’s partner card, not a class code. Scan it from Partners.`
    : 'That is not a class code. Scan the code that your club shows.';
}

/** Finds the class in scanned or typed text. It fails with a `UserError` that says why not. */
export function useClassLookup(): UseMutationResult<ClassScan, Error, string> {
  const getBackend = useBackendLoader();
  const today = useToday();

  async function fetchClass(code: string): Promise<ClassScan> {
    const clubClass = await (await getBackend()).classes.getClass(code);
    if (!clubClass) {
      throw new UserError(`No class has the code ${code}. Check it with your instructor.`);
    }
    if (!isOpenForCheckIn(clubClass, today)) {
      const date = formatDate(getClassSchedule(clubClass).date, 'EEEE d MMMM');
      throw new UserError(`That class is on ${date}. Check in then.`);
    }
    return { code, clubClass };
  }

  return useMutation({
    networkMode: 'always',
    async mutationFn(text: string) {
      const code = parseClassCode(text);
      if (!code) {
        throw new UserError(describeOtherContent(text));
      }
      try {
        return await fetchClass(code);
      } catch (error) {
        if (error instanceof BackendError) {
          return { code, clubClass: null };
        }
        throw error;
      }
    },
    onError: () => playHaptic('error'),
  });
}
