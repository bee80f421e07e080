import type { ActivityCategory } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@core/deviceServices';
import { Icon, Row, Text, Touchable, useFilePicker } from '@presentation/components';
import { createThemedStyles, radius, useTheme } from '@presentation/theme';
import { ActivityArt } from './ActivityArt';

export interface Poster {
  uri: string;
  /** Set for an image that is still to be uploaded. */
  file?: LocalFile;
}

interface PosterFieldProps {
  category: ActivityCategory;
  value: Poster | null;
  onChange(poster: Poster | null): void;
}

export function PosterField({ category, value, onChange }: PosterFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { pickImage } = useFilePicker();

  function pickPoster(): void {
    pickImage(
      file => onChange({ uri: file.uri, file }),
      [
        value !== null && {
          icon: 'delete-outline',
          label: t('activities.form.removePoster'),
          isDestructive: true,
          onPress: (): void => onChange(null),
        },
      ],
    );
  }

  return (
    <Touchable onPress={pickPoster}>
      <ActivityArt
        category={category}
        posterUrl={value?.uri ?? null}
        align="center"
        justify="center"
        style={styles.art}
      >
        <Row gap="sm" paddingX="md" paddingY="sm" style={styles.pill}>
          <Icon name="image-plus-outline" size={18} color={colors.text} />
          <Text variant="labelStrong">
            {t(value ? 'activities.form.changePoster' : 'activities.form.addPoster')}
          </Text>
        </Row>
      </ActivityArt>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  art: { height: 96, borderRadius: radius.card },
  pill: { borderRadius: radius.pill, backgroundColor: colors.surface },
}));
