import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/sheet/icon-button';
import { normalizeClassCode } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { useAccount } from '@/hooks/use-account';
import { posterSizes } from '@/theme/instructor';

import { ClassPoster } from './class-poster';
import { useClubClass } from './class-queries';
import { InstructorPage, MissingClass, QueryFallback } from './instructor-page';

function ClassCodePage({ clubClass }: { clubClass: ClubClass }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { width, height } = useWindowDimensions();
  const isOwner = useAccount()?.uid === clubClass.ownerUid;
  const isFocused = useIsFocused();
  const isWeb = Platform.OS === 'web';

  const isLandscape = width > height;
  const { widthShare, heightShare } = isLandscape ? posterSizes.landscape : posterSizes.portrait;
  const qrSize = Math.round(Math.min(width * widthShare, height * heightShare));

  function editClass(): void {
    router.push(`/instructor/${clubClass.id}`);
  }

  return (
    <>
      <InstructorPage
        isFullWidth
        actions={
          isWeb && (
            <>
              {isOwner && <IconButton label="Edit" icon={Pencil} onPress={editClass} />}
              <IconButton label="Print" icon={Printer} onPress={() => void printAsync({})} />
            </>
          )
        }
      >
        <ClassPoster
          clubClass={clubClass}
          medium="screen"
          qrSize={qrSize}
          isLandscape={isLandscape}
        />
      </InstructorPage>
      {/* theme/web.css shows this element on paper only. */}
      {isWeb && isFocused && (
        <View id="print-page">
          <ClassPoster clubClass={clubClass} medium="paper" qrSize={posterSizes.printedQrSize} />
        </View>
      )}
    </>
  );
}

/** It needs no sign-in, so that the gym's screen can open it by its address. */
export function ClassCodeScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useClubClass(normalizeClassCode(code));
  if (query.data) {
    return <ClassCodePage clubClass={query.data} />;
  }
  return (
    <InstructorPage>
      {query.data === null ? <MissingClass /> : <QueryFallback query={query} />}
    </InstructorPage>
  );
}
