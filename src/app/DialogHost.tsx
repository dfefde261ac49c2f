import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';
import { t } from '../i18n';
import { jobProgressAtom, questionAtom, runningJobAtom } from '../state/dialogs';
import { isHandedOverAtom } from '../state/records';
import { Button } from '../ui/Button';
import { Covered } from '../ui/Covered';
import { Heading } from '../ui/Heading';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { ForcedScheme } from '../ui/theme';

function JobProgress({ label }: { label: string }) {
  return <ProgressBar label={label} fraction={useAtomValue(jobProgressAtom)} />;
}

/** Draws the question or the progress that a command is waiting on. */
export function DialogHost({ children }: PropsWithChildren) {
  const question = useAtomValue(questionAtom);
  const job = useAtomValue(runningJobAtom);
  const decline = () => question?.answer(false);
  return (
    <>
      <Covered isCovered={question !== null || job !== null}>{children}</Covered>
      <ForcedScheme value={useAtomValue(isHandedOverAtom) ? 'dark' : null}>
        {job && !question && (
          <Sheet label={job.title} onClose={job.cancel} ignoresTapOutside>
            <Heading title={job.title} />
            <JobProgress label={job.title} />
            <Button tone="neutral" label={t('common.cancel')} onPress={job.cancel} />
          </Sheet>
        )}
        {question && (
          <Sheet label={question.title} onClose={decline}>
            <Heading title={question.title} message={question.message} />
            <Button
              tone={question.isDestructive ? 'danger' : 'accent'}
              label={question.confirm}
              onPress={() => question.answer(true)}
            />
            <Button tone="neutral" label={t('common.cancel')} onPress={decline} />
          </Sheet>
        )}
      </ForcedScheme>
    </>
  );
}
