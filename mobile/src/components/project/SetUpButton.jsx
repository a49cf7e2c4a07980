import { useNavigation } from '@react-navigation/native';
import Button from '@/components/controls/Button';
import { openSiteMap } from '@/utils/navigation';

const opener = (screen) => (navigation, params) => navigation.navigate(screen, params, { pop: true });

const STEPS = {
  plan: { label: 'Next: add a site plan', open: opener('SitePlans') },
  contractor: { label: 'Next: invite a contractor', open: opener('Members') },
  ticket: { label: 'Next: pin the first ticket', open: openSiteMap },
};

/** Leads on to a `step` of useSetUpStep. */
export default function SetUpButton({ projectId, step }) {
  const navigation = useNavigation();
  const { label, open } = STEPS[step];
  return <Button label={label} onPress={() => open(navigation, { projectId })} />;
}
