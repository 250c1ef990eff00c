import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const CREDITS = [
  'Piano: Salamander Grand Piano by Alexander Holm, shortened and retuned. CC BY 3.0, creativecommons.org/licenses/by/3.0',
  'Typeface: Inter by Rasmus Andersson. SIL Open Font License 1.1',
  'Icons: Lucide. ISC License',
];

export function AboutCards(): ReactNode {
  return (
    <>
      <Card title="Your data">
        <Text variant="caption" color="textMuted">
          Your takes, tracks and practice history stay on this device and are not backed up.
          Uninstalling the app, or clearing its site data in a browser, erases them.
        </Text>
      </Card>
      <Card title="Credits">
        {CREDITS.map((credit) => (
          <Text key={credit} variant="caption" color="textMuted">
            {credit}
          </Text>
        ))}
      </Card>
    </>
  );
}
