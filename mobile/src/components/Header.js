import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The large title of a tab. `onPressSubtitle` makes the whole block a button. */
export function TabHeader({ title, subtitle, subtitleLabel, onPressSubtitle, children }) {
  const heading = (
    <>
      <Row gap={2}>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
        {onPressSubtitle && <Icon name="chevron-down" size={16} color="textMuted" />}
      </Row>
      <Text variant="screenTitle" role="heading" numberOfLines={1}>
        {title}
      </Text>
    </>
  );

  return (
    <Row gap={8} style={styles.header}>
      <Column fill>
        {onPressSubtitle ? (
          <Touchable label={subtitleLabel} onPress={onPressSubtitle}>
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </Column>
      {children}
    </Row>
  );
}

/** The title of a pushed screen, with its back button. */
export function BackHeader({ title, subtitle, children }) {
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      <Column fill>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={8}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: sizes.screenMargin, paddingTop: 6, paddingBottom: 8 },
});
