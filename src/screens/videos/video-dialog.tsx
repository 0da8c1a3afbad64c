import type { ReactNode } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { DraftNotice } from '@/components/sheet/draft-notice';
import { Notice } from '@/components/sheet/notice';
import { TextField } from '@/components/sheet/text-field';
import { saveVideo } from '@/db/repositories/videos';
import { videoFormSchema, type VideoLink } from '@/domain/records/video-link';
import { useDraftForm } from '@/hooks/use-draft-form';

type VideoDialogProps = {
  video: VideoLink;
  isNew: boolean;
  onSaved: (videoId: string) => void;
  onClose: () => void;
};

/** Adds a link, or edits a stored video. */
export function VideoDialog({ video, isNew, onSaved, onClose }: VideoDialogProps): ReactNode {
  const form = useDraftForm<VideoLink>({
    draftKey: isNew ? `newVideo:${video.profileId}:${video.techniqueKey}` : `video:${video.id}`,
    schema: videoFormSchema,
    initialValues: video,
    save: saveVideo,
    onSaved({ id }) {
      onClose();
      onSaved(id);
    },
  });
  const { values, errors, setValues } = form;

  return (
    <Dialog
      title={`${isNew ? 'Add' : 'Edit'} ${video.kind}`}
      onClose={onClose}
      footer={<Button label="Save" isWide onPress={form.submit} />}
    >
      <DraftNotice form={form} />
      {video.kind === 'link' && (
        <TextField
          label="YouTube or Vimeo link"
          value={values.url}
          error={errors.url}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={isNew}
          onChangeText={(url) => setValues({ url })}
          onSubmitEditing={form.submit}
        />
      )}
      <TextField
        label="Name (optional)"
        value={values.title}
        error={errors.title}
        returnKeyType="done"
        onChangeText={(title) => setValues({ title })}
        onSubmitEditing={form.submit}
      />
      {form.saveError && <Notice tone="error" message={form.saveError} />}
    </Dialog>
  );
}
