import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { sizes, useTheme, type Hue } from '@presentation/theme';
import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Column, Row } from './Stack';

interface HeaderProps {
  title: string;
  /** Icon buttons or a badge, at the right. */
  actions?: ReactNode;
  /** Controls that stay under the title while the content scrolls. */
  children?: ReactNode;
}

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant={variant}
      icon="arrow-left"
      label={t('common.actions.back')}
      onPress={navigation.goBack}
    />
  );
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  children,
}: HeaderProps & { subtitle?: string }): ReactNode {
  return (
    <Column gap="md" paddingX="lg" paddingY="sm">
      <Row gap="sm">
        <BackButton />
        <Column fill paddingX="xs">
          <Text role="heading" variant="heading" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

/** The header of a bottom tab. */
export function TabHeader({
  title,
  overline,
  actions,
  children,
}: HeaderProps & { overline?: string }): ReactNode {
  return (
    <Column gap="md" paddingX="lg" paddingY="sm">
      <Row gap="sm" style={{ minHeight: sizes.input }}>
        <Column fill>
          {overline ? <Text variant="secondary">{overline}</Text> : null}
          <Text
            role="heading"
            variant={overline ? 'headline' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

/** The header of a course or a group, above its `TabStrip`. Give `Screen` the hue's container color. */
export function TintedHeader({
  hue,
  overline,
  title,
  subtitle,
  actions,
  children,
}: HeaderProps & { hue: Hue; overline: string; subtitle: string }): ReactNode {
  const { text } = useTheme().hues[hue];
  return (
    <>
      <Column gap="md" paddingX="lg" paddingY="sm">
        <Row justify="space-between">
          <BackButton />
          <Row gap="sm">{actions}</Row>
        </Row>
        <Column gap="xxs">
          <Text variant="label" color={text} numberOfLines={1}>
            {overline}
          </Text>
          <Text
            role="heading"
            variant={title.length > 22 ? 'title' : 'display'}
            color={text}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          <Text variant="secondary" color={text} numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Column>
      {children}
    </>
  );
}
