import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useWindowLayout } from '../../ui/use-window-layout';
import { Banner } from '../../widgets/banner';
import { TakeNotices } from '../../widgets/recorder/take-notices';
import { MonitorTile } from './monitor-tile';
import { PracticeWeek } from './practice-week';
import { ToolTile } from './tool-tile';
import { useTools } from './use-tools';
import { WarmUpsTile } from './warm-ups-tile';

export function HomeScreen(): ReactNode {
  const tools = useTools();
  const { isLandscape } = useWindowLayout();
  const columnFlex = isLandscape ? 1 : undefined;
  return (
    <>
      {/* A Screen fills its parent, so this one leaves room for the banner. */}
      <Column flex={1}>
        <Screen
          title="Voice"
          isWide
          actions={
            <IconButton
              label="Settings"
              icon={Settings}
              onPress={() => router.navigate('/settings')}
            />
          }
        >
          <TakeNotices />
          <PracticeWeek />
          <Column style={isLandscape && styles.sideBySide}>
            <Column flex={columnFlex}>
              <MonitorTile />
            </Column>
            <Column flex={columnFlex}>
              <WarmUpsTile />
            </Column>
          </Column>
          <Row gap="md" align="stretch" canWrap style={styles.tools}>
            {tools.map((tool) => (
              <ToolTile key={tool.title} {...tool} />
            ))}
          </Row>
        </Screen>
      </Column>
      <Banner />
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  tools: { flexGrow: 1, alignContent: 'stretch' },
});
