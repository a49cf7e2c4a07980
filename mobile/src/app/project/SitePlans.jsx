import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { LIMITS, MB } from '@domain/limits';
import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/controls/ConfirmSheet';
import EmptyState from '@/components/controls/EmptyState';
import Notice from '@/components/controls/Notice';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import TextButton from '@/components/controls/TextButton';
import PlanCard from '@/components/plan/PlanCard';
import SetUpButton from '@/components/project/SetUpButton';
import { useChosenSheet } from '@/hooks/plan/useChosenSheet';
import { usePlans } from '@/hooks/plan/usePlans';
import { usePlanWrites } from '@/hooks/plan/usePlanWrites';
import { useProject } from '@/hooks/project/useProjects';
import { useSetUpStep } from '@/hooks/project/useSetUpStep';
import { showFailure } from '@/services/showFailure';
import { openSiteMap } from '@/utils/navigation';

export default function SitePlans({ navigation, route }) {
  const { projectId } = route.params;
  const { data: project } = useProject(projectId);
  const plans = usePlans(projectId);
  const { activate, remove } = usePlanWrites(projectId);
  const { problem, choose } = useChosenSheet();
  const step = useSetUpStep(projectId);
  const [doomed, setDoomed] = useState(null);
  const align = (planId) => navigation.navigate('AlignPlan', { projectId, ...(planId && { planId }) });
  const hasPlans = plans.data?.length > 0;

  function closeDeletion() {
    setDoomed(null);
    remove.reset();
  }

  const footer = (
    <>
      {Boolean(problem) && <Notice tone="danger" text={problem} />}
      {!project?.archived && (
        <Button
          variant={hasPlans ? 'secondary' : 'primary'}
          icon={Plus}
          label="Add plan"
          onPress={async () => (await choose()) && align()}
        />
      )}
      {hasPlans && step && <SetUpButton projectId={projectId} step={step} />}
      {hasPlans && !step && <Button label="Open Site Map" onPress={() => openSiteMap(navigation, { projectId })} />}
    </>
  );

  return (
    <Screen scroll title="Site Plans" subtitle={project?.name} footer={(hasPlans || !project?.archived) && footer}>
      {project?.archived && <Notice text="This project is archived, so its plans cannot be changed." />}
      {plans.data?.length > 1 && <Notice text="Everyone sees the active plan on Site Map." />}
      <QueryState query={plans}>
        {(sheets) =>
          hasPlans ? (
            sheets.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                isActive={plan.id === project?.activePlanId}
                readOnly={project?.archived}
                isActivating={activate.isPending && activate.variables.id === plan.id}
                onAlign={() => align(plan.id)}
                onActivate={() => activate.mutate(plan, { onError: showFailure })}
                onDelete={() => setDoomed(plan)}
              />
            ))
          ) : (
            <EmptyState
              icon={Layers}
              title="No site plan uploaded"
              text={`Add a sheet as a PNG or JPG of up to ${LIMITS.planBytes / MB}\u00a0MB, with north at the top. Then line it up with the map.`}
            >
              <TextButton label="Do this later" onPress={() => openSiteMap(navigation, { projectId })} />
            </EmptyState>
          )
        }
      </QueryState>
      <ConfirmSheet
        visible={Boolean(doomed)}
        title="Delete this plan?"
        text={`“${doomed?.name}” is removed for everyone. Tickets stay where they were pinned.`}
        confirmLabel="Delete plan"
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(doomed, { onSuccess: closeDeletion })}
        onClose={closeDeletion}
      />
    </Screen>
  );
}
