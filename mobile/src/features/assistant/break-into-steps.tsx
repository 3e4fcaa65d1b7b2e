import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { addTitles } from '@pora/core/tasks/edit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { saveWithUndo } from '@/features/shell/save';
import { useOnline } from '@/lib/connectivity';
import { newId } from '@/lib/device';
import { toggled } from '@/lib/toggled';
import { useAiEnabled, useAssistant } from './use-assistant';

function StepsSheet({ task, steps, onClose }: { task: Task; steps: string[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState(steps);
  function add(): void {
    const edits = addTitles(steps.filter(step => ticked.includes(step)), { parentId: task.id, categoryId: task.categoryId }, { now: new Date(), newId });
    if (saveWithUndo(edits, t('ai.stepsAdded', { count: edits.length })))
      onClose();
  }
  return (
    <Sheet
      label={t('ai.stepsTitle')}
      footer={<Button label={t('ai.addSteps', { count: ticked.length })} disabled={ticked.length === 0} onPress={add} />}
      onClose={onClose}
    >
      <RowGroup>
        {steps.map(step => (
          <ChoiceRow
            key={step}
            role="checkbox"
            label={step}
            checked={ticked.includes(step)}
            onPress={() => setTicked(toggled(ticked, step))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function BreakIntoSteps({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const request = useAssistant<{ steps: string[] }>('/ai/steps', { taskId: task.id });
  return useAiEnabled() && task.status !== 'done' && (
    <>
      <Button
        shape="smallLink"
        icon="sparkles"
        label={t(online ? 'ai.breakIntoSteps' : 'common.needsInternet')}
        disabled={!online}
        busy={request.isPending}
        onPress={request.mutate}
      />
      {request.data && <StepsSheet task={task} steps={request.data.steps} onClose={request.reset} />}
    </>
  );
}
