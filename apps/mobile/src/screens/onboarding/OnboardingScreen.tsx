import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Level } from '@core/level';
import { Button, LevelPicker, Screen, Text } from '../../components';
import { setSetting } from '../../store/settings';

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const [level, setLevel] = useState<Level | null>(null);
  const start = (
    <Button
      label={level ? `Start at ${level}` : 'Choose a level'}
      disabled={!level}
      onPress={() => setSetting('level', level)}
    />
  );
  return (
    <Screen header={null} footer={start}>
      <Text variant="overline" tone="green" className="mt-12">
        JLPT Reading
      </Text>
      <Text role="heading" variant="display" className="mt-2">
        A Japanese story every day, at your level.
      </Text>
      <Text tone="muted" className="mb-6 mt-2">
        Tap any word for its meaning. Pick where to start; you can change level at any time.
      </Text>
      <LevelPicker value={level} onChange={setLevel} />
      <Button
        label="I already have an account"
        variant="plain"
        size="small"
        className="mt-2"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  );
}
