import { View } from 'react-native';
import Avatar from '@/components/controls/Avatar';
import Row from '@/components/controls/Row';
import Sheet from '@/components/controls/Sheet';

export default function ProjectChooser({ projects, onChoose, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <View className="-mx-4">
        {projects.map((project) => (
          <Row
            key={project.id}
            leading={<Avatar name={project.name} size={40} />}
            title={project.name}
            onPress={() => onChoose(project)}
          />
        ))}
      </View>
    </Sheet>
  );
}
