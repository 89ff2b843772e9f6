import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Drawing, type DrawingName } from './drawing';
import { Text } from './text';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  /** What to do next, usually one button. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 py-6">
      <Drawing name={drawing} />
      <View className="w-full max-w-xs gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface ErrorStateProps extends Omit<EmptyStateProps, 'drawing'> {
  onRetry?: () => void;
  retrying?: boolean;
}

export function ErrorState({ onRetry, retrying, children, ...words }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState drawing="cone" {...words}>
      {onRetry && (
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          busy={retrying}
          className="px-8"
          onPress={() => onRetry()}
        />
      )}
      {children}
    </EmptyState>
  );
}
