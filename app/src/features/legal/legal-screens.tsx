import { NOT_AFFILIATED, UNOFFICIAL } from '@pfra/core/standards/notices';
import type { ReactElement } from 'react';
import { Panel } from '../../ui/controls/layout';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';

const PRIVACY = {
  'On your device':
    'Your tests, training, profile, groups and their people are stored on this device and left out of its cloud backup. There are no ads, no analytics and no tracking.',
  'Between phones':
    'A group leaves this device only when you print it, export it, or hand it over by file or QR code. Those are not encrypted. The camera is used only while you scan a code, and no picture is kept.',
  'With an account':
    'The server keeps your email address and a hash of your password. With PFRA Pro it also keeps your tests, profile and training, to sync them. Training includes any status that you set, such as a medical hold or a birth. Groups and their people are never uploaded. Nothing is sold or shared.',
  'With a subscription':
    'The server sends your receipt to Apple or Google to check it, and keeps its reference and status. It never sees your payment details.',
  'Taking it back':
    'Settings can export every test, delete all data from this device or everywhere, and delete your account with its backup.',
};

const TERMS = {
  'An unofficial tool': `${NOT_AFFILIATED} ${UNOFFICIAL} The timers are for practice, and nothing here replaces AF Form 4446 or medical advice.`,
  'PFRA Pro':
    'It is sold by the month or the year through the App Store and Google Play, and renews until you cancel it there. The store handles refunds. When it ends, your tests stay and can be exported.',
  'Other people’s results':
    'Enter them only if you are entitled to hold them, and delete a group when you no longer need it. Its people stay on your roster until you remove them.',
  'No warranty': 'The app is provided as it is. Check any result that matters against the official charts.',
};

const PUBLISHER = process.env.EXPO_PUBLIC_PUBLISHER_NAME;
const CONTACT = process.env.EXPO_PUBLIC_PUBLISHER_CONTACT;

function Sections({ title, sections }: { title: string; sections: Record<string, string> }): ReactElement {
  return (
    <Screen title={title}>
      {Object.entries(sections).map(([heading, text]) => (
        <Panel key={heading} title={heading}>
          <Text>{text}</Text>
        </Panel>
      ))}
      {PUBLISHER && CONTACT ? (
        <Panel title="Who we are">
          <Text
            selectable
          >{`This app is published by ${PUBLISHER}. Questions and requests go to ${CONTACT}`}</Text>
        </Panel>
      ) : null}
    </Screen>
  );
}

export const PrivacyScreen = (): ReactElement => <Sections title="Privacy" sections={PRIVACY} />;
export const TermsScreen = (): ReactElement => <Sections title="Terms of use" sections={TERMS} />;
