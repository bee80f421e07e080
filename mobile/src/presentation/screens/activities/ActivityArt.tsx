import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Hero, type StackProps } from '@presentation/components';
import { appearanceByCategory } from './appearance';

/** The category's motif stays under the poster, so it shows while that loads and when it cannot. */
export function ActivityArt({
  category,
  posterUrl,
  children,
  ...props
}: StackProps & Pick<Activity, 'category' | 'posterUrl'>): ReactNode {
  return (
    <Hero motif={appearanceByCategory[category].motif} {...props}>
      {posterUrl ? (
        <Image
          aria-hidden
          key={posterUrl}
          source={{ uri: posterUrl }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </Hero>
  );
}
