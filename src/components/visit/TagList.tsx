import {View} from 'react-native';

import {Tag} from '@/components/place/Tag';

export function TagList({labels}: {labels: string[]}) {
  if (labels.length === 0) {
    return null;
  }
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {labels.map(label => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}
