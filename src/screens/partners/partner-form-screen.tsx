import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BeltPicker, StripesField } from '@/components/fields/belt-picker';
import { Button } from '@/components/sheet/button';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SectionLabel } from '@/components/sheet/section-label';
import { goBack, Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/sheet/text-field';
import { saveRecord } from '@/db/records';
import { FIRST_RANK } from '@/domain/belt';
import { type Partner, partnerSchema } from '@/domain/records/round';
import { useServices } from '@/hooks/app-context';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useActiveProfile } from '@/hooks/use-profiles';

import { usePartner } from './use-partners';

type PartnerFormProps = {
  title: string;
  draftKey: string;
  initialValues: Partner;
  followsInitialValues?: boolean;
};

function PartnerForm({ title, ...formOptions }: PartnerFormProps): ReactNode {
  const { isChild } = useActiveProfile();
  const form = useDraftForm<Partner>({
    ...formOptions,
    schema: partnerSchema,
    save: (transaction, partner) => saveRecord(transaction, 'partners', partner),
    onSaved: goBack,
  });
  const { values, errors, setValues } = form;
  return (
    <Sheet
      title={title}
      error={form.saveError}
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      <DraftNotice form={form} />
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
      />
      <SectionLabel title="Belt" />
      <BeltPicker
        belt={values.belt}
        stripes={values.stripes}
        isChild={isChild}
        onChange={(belt) => setValues({ belt })}
      />
      <StripesField stripes={values.stripes} onChange={(stripes) => setValues({ stripes })} />
    </Sheet>
  );
}

export function NewPartnerScreen(): ReactNode {
  const [id] = useState(useServices().createId);
  return (
    <PartnerForm
      title="Add partner"
      draftKey="newPartner"
      initialValues={{ id, name: '', ...FIRST_RANK, scannedCode: null }}
    />
  );
}

export function EditPartnerScreen(): ReactNode {
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const partner = usePartner(partnerId);
  if (partner === undefined) {
    return <Sheet title="Edit partner" />;
  }
  return partner ? (
    <PartnerForm
      title="Edit partner"
      draftKey={`partner:${partnerId}`}
      initialValues={partner}
      followsInitialValues
    />
  ) : (
    <MissingRecordSheet title="Partner" />
  );
}
