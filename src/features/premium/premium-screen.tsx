import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../live/storage/use-settings';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SplitLayout } from '../../ui/split-layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { StackScreen } from '../../widgets/stack-screen';
import { BenefitList } from './benefit-list';
import { PurchaseControls } from './purchase-controls';

export function PremiumScreen(): ReactNode {
  const { isPremium } = useSettings();
  const { isLarge } = useWindowLayout();
  return (
    <StackScreen title="Premium" footer={<PurchaseControls />}>
      <Column style={[styles.content, isLarge && styles.largeContent]}>
        <SplitLayout
          isStacked={isLarge}
          summary={
            isPremium ? (
              <EmptyState
                icon={BadgeCheck}
                title="You have Premium"
                message="All of this is yours."
              />
            ) : (
              <EmptyState
                icon={Sparkles}
                title="More room to practise"
                message="Every practice tool stays free. One purchase adds the rest."
              />
            )
          }
        >
          <BenefitList />
        </SplitLayout>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  largeContent: { width: 560, alignSelf: 'center' },
});
