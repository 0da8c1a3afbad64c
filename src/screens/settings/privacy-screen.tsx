import { Fragment, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/sheet/card';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';

const SECTIONS = [
  {
    title: 'Your log',
    text: 'Your log is stored on this device. Matside has no analytics, tracking, ads or feed, and does not sell or share your data.',
  },
  {
    title: 'Cloud sync',
    text: 'If you sign in, the server stores your email address and subscription. With Pro it also stores a copy of your log, which no other user can read. Deleting your account removes all of it within 30 days.',
  },
  {
    title: 'Club check-in',
    text: 'Checking in sends the class code to the server to fetch the class. The club does not learn who checked in.',
  },
  {
    title: 'Health',
    text: 'If you turn it on, Matside reads your martial-arts and wrestling workouts and your heart rate during sessions, and saves your own sessions as workouts. Average and highest heart rate become part of the session, so they are synced, backed up and exported with it.',
  },
  {
    title: 'Camera and microphone',
    text: 'Codes are read on this device. Dictation runs on this device, and asks first if your phone can only recognise speech online.',
  },
  { title: 'Videos', text: 'Nothing loads from YouTube or Vimeo until you press play.' },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Sheet title="Privacy">
      {SECTIONS.map(({ title, text }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <Card>
            <AppText>{text}</AppText>
          </Card>
        </Fragment>
      ))}
    </Sheet>
  );
}
