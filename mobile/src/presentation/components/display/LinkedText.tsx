import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { splitTextByLinks } from '@core/textLinks';
import { useServices } from '@hooks/useServices';
import { createThemedStyles } from '@presentation/theme';
import { useToast } from '../overlays/ToastProvider';
import { Text } from './Text';

interface LinkedTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Selectable text that a member wrote, with tappable web and email addresses. */
export function LinkedText({ children, ...props }: LinkedTextProps): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const { showFailure } = useToast();
  const segments = useMemo(() => splitTextByLinks(children), [children]);
  return (
    <Text selectable {...props}>
      {segments.map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            style={styles.link}
            onPress={() => void device.links.openUrl(url).catch(showFailure)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
