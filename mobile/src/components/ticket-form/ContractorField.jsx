import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { canManage } from '@domain/roles';
import Chip from '@/components/controls/Chip';
import Labelled from '@/components/controls/Labelled';
import Notice from '@/components/controls/Notice';

const FIRST_FEW = 5;

function NoContractors({ project, query }) {
  const navigation = useNavigation();
  if (!query.data)
    return <Notice text="The contractors have not loaded yet. You can save a draft and send it later." />;
  const lack = query.data.length > 0 ? 'This project has no other contractor.' : 'No contractors yet.';
  if (!canManage(project)) return <Notice text={`${lack} Ask a manager to invite one.`} />;
  const invite = () => navigation.navigate('Members', { projectId: project.id });
  return <Notice text={lack} action={{ label: 'Invite', onPress: invite }} />;
}

/** `choices` is from useContractorChoices. */
export default function ContractorField({ project, choices: { contractors, query } }) {
  const [{ value }, { touched, error }, { setValue }] = useField('assigneeId');
  const [showsAll, setShowsAll] = useState(contractors.length <= FIRST_FEW + 1);
  const shown = contractors.filter(({ id }, index) => showsAll || index < FIRST_FEW || id === value);
  const hidden = contractors.length - shown.length;

  return (
    <Labelled label="Contractor" error={touched && error}>
      {contractors.length === 0 ? (
        <NoContractors project={project} query={query} />
      ) : (
        <View role="radiogroup" aria-label="Contractor" className="flex-row flex-wrap gap-2">
          {shown.map(({ id, displayName }) => (
            <Chip
              key={id}
              role="radio"
              label={displayName}
              icon={id === value ? Check : undefined}
              selected={id === value}
              onPress={() => setValue(id)}
            />
          ))}
          {hidden > 0 && <Chip role="button" label={`${hidden} more…`} onPress={() => setShowsAll(true)} />}
        </View>
      )}
    </Labelled>
  );
}
