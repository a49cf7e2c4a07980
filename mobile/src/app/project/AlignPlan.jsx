import ImagePlus from 'lucide-react-native/icons/image-plus';
import { DEFAULT_PLAN_OPACITY } from '@domain/inputs/plan';
import { LIMITS } from '@domain/limits';
import Button from '@/components/controls/Button';
import EmptyState from '@/components/controls/EmptyState';
import Form from '@/components/controls/Form';
import LeaveGuard from '@/components/controls/LeaveGuard';
import QueryState from '@/components/controls/QueryState';
import Screen from '@/components/controls/Screen';
import SubmitButton from '@/components/controls/SubmitButton';
import AlignEditor from '@/components/plan/AlignEditor';
import { alignInput, cornerTexts } from '@/components/plan/alignForm';
import { sheetOver } from '@/components/plan/sheetGeometry';
import { useImageUri } from '@/hooks/photo/useImageUri';
import { useChosenSheet } from '@/hooks/plan/useChosenSheet';
import { useActivePlan, usePlans } from '@/hooks/plan/usePlans';
import { usePlanWrites } from '@/hooks/plan/usePlanWrites';
import { showSuccess } from '@/utils/toast';

const TITLE = 'Align Plan';

const nameOfFile = ({ name }) =>
  name
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .slice(0, LIMITS.planName);

export default function AlignPlan({ navigation, route }) {
  const { projectId, planId } = route.params;
  const plans = usePlans(projectId);
  const activePlan = useActivePlan(projectId);
  const { sheet, problem, choose, forget } = useChosenSheet();
  const { add, change, progress } = usePlanWrites(projectId, sheet);
  const plan = plans.data?.find(({ id }) => id === planId);
  const storedImage = useImageUri({ url: plan?.imageUrl });
  const image = planId ? plan : sheet;

  if (!image || !plans.data) {
    return (
      <Screen title={TITLE}>
        <QueryState query={plans}>
          {() => (
            <EmptyState
              icon={ImagePlus}
              title={planId ? 'This plan was deleted' : 'Choose the sheet to align'}
              text={problem}
            >
              {!planId && <Button label="Choose image" onPress={choose} />}
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }

  const aspect = image.width / image.height;
  const initialValues = plan
    ? { name: plan.name, opacity: plan.opacity, ...cornerTexts(plan) }
    : {
        name: nameOfFile(sheet),
        opacity: DEFAULT_PLAN_OPACITY,
        ...cornerTexts(activePlan && sheetOver(activePlan, aspect)),
      };

  async function save(fields) {
    await (plan ? change.mutateAsync({ id: plan.id, fields }) : add.mutateAsync(fields));
    showSuccess('Plan saved');
    navigation.popTo('SitePlans', { projectId });
    forget();
  }

  const footer = <SubmitButton label={add.isPending ? `Uploading ${Math.round(progress * 100)}%` : 'Save'} />;
  return (
    <Form schema={alignInput} initialValues={initialValues} onSubmit={save}>
      <Screen wide white title={TITLE} subtitle="Drag the corners, or type them" footer={footer}>
        <AlignEditor uri={plan ? storedImage : sheet.uri} aspect={aspect} />
        <LeaveGuard text="Your changes to this plan will be lost." />
      </Screen>
    </Form>
  );
}
