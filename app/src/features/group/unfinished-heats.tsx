import { plural } from '@pfra/core/format';
import { heatTitle } from '@pfra/core/groups/heats/heat-clock';
import { describeDoubt } from '@pfra/core/groups/heats/results';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useUnfinished } from '../../state/heats/use-heats';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import type { GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';

export function UnfinishedHeats({ group }: GroupProps): ReactElement[] {
  const navigation = useNav();
  return useUnfinished(group).map(({ heat, going, doubts }) => {
    const title = heatTitle(heat);
    const params = { groupId: group.id, event: heat.event, heat: String(heat.number) };
    return going.length > 0 ? (
      <Notice key={title} icon={Timer} title={`${plural(going.length, 'member')} still going`}>
        <Button kind="link" label={`Go to ${title}`} onPress={() => navigation.navigate('Heat', params)} />
      </Notice>
    ) : (
      <Notice key={title} kind="warning" title={doubts.map(describeDoubt).join('\n')}>
        <Button
          kind="link"
          label={`Choose in ${title}`}
          onPress={() => navigation.navigate('HeatLog', params)}
        />
      </Notice>
    );
  });
}
