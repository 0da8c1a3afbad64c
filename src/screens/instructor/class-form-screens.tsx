import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/sheet/sheet';
import {
  type ClassFormValues,
  createClassFormValues,
  toClassFormValues,
} from '@/domain/class-form';
import type { ClubClass } from '@/domain/club-class';
import { useToday } from '@/hooks/use-today';

import { ClassForm } from './class-form';
import { useClassList, useClubClass } from './class-queries';
import { InstructorGate } from './instructor-gate';
import { InstructorPage, MissingClass, QueryFallback } from './instructor-page';

type OwnClassProps = {
  title: string;
  uid: string;
  code: string;
  children: (clubClass: ClubClass) => ReactNode;
};

/** Loads the class, and treats another instructor's as missing. */
function OwnClass({ title, uid, code, children }: OwnClassProps): ReactNode {
  const query = useClubClass(code);
  if (query.data?.ownerUid === uid) {
    return children(query.data);
  }
  return (
    <InstructorPage title={title}>
      {query.data === undefined ? <QueryFallback query={query} /> : <MissingClass />}
    </InstructorPage>
  );
}

type PublishFormProps = { uid: string; draftKey: string; initialValues: ClassFormValues };

function PublishForm({ uid, ...formProps }: PublishFormProps): ReactNode {
  return (
    <ClassForm
      {...formProps}
      title="New class"
      submitLabel="Publish class"
      write={async (classes, details) => (await classes.createClass(uid, details)).id}
      onSaved={(code) => router.replace(`/class/${code}`)}
    />
  );
}

function BlankClassForm({ uid }: { uid: string }): ReactNode {
  const today = useToday();
  const query = useClassList(uid);
  if (!query.data) {
    return (
      <InstructorPage title="New class">
        <QueryFallback query={query} />
      </InstructorPage>
    );
  }
  return (
    <PublishForm
      uid={uid}
      draftKey={`newClass:${uid}`}
      initialValues={createClassFormValues(query.data, today)}
    />
  );
}

/** With `?copy=<code>` it starts from that class, moved to today. */
export function NewClassScreen(): ReactNode {
  const { copy: copiedCode } = useLocalSearchParams<{ copy?: string }>();
  const today = useToday();
  return (
    <InstructorGate>
      {(uid) =>
        copiedCode ? (
          <OwnClass title="New class" uid={uid} code={copiedCode}>
            {(clubClass) => (
              <PublishForm
                uid={uid}
                draftKey={`copiedClass:${copiedCode}`}
                initialValues={{ ...toClassFormValues(clubClass), date: today }}
              />
            )}
          </OwnClass>
        ) : (
          <BlankClassForm uid={uid} />
        )
      }
    </InstructorGate>
  );
}

export function EditClassScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const title = `Edit class ${code}`;
  return (
    <InstructorGate>
      {(uid) => (
        <OwnClass title={title} uid={uid} code={code}>
          {(clubClass) => (
            <ClassForm
              title={title}
              submitLabel="Save"
              draftKey={`class:${code}`}
              initialValues={toClassFormValues(clubClass)}
              write={async (classes, details) => {
                await classes.updateClass({ ...clubClass, ...details });
                return code;
              }}
              onSaved={goBack}
            />
          )}
        </OwnClass>
      )}
    </InstructorGate>
  );
}
