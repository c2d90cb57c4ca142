import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useOpenClocks } from '../../state/training/use-open-clocks';
import { Button } from '../../ui/controls/button';
import { useNav } from '../../ui/navigation/routes';

/** Says whose beeps are heard beside this timer's, and leads there. */
export function OtherClocks({ except }: { except: string }): ReactElement {
  const navigation = useNav();
  return (
    <>
      {useOpenClocks()
        .filter(({ id, running }) => running && id !== except)
        .map(({ id, title, route }) => (
          <Button
            key={id}
            icon={Timer}
            label={`${title} is still running`}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
    </>
  );
}
