import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import type { IconName } from './icon';
import { Row } from './row';
import { Window } from './window';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  onPress: () => void;
}

interface MenuWindowProps {
  title: string;
  items: MenuItem[];
  /** Also called just before the chosen item's `onPress`. */
  onClose: () => void;
}

export function MenuWindow({ title, items, onClose }: MenuWindowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Window
      title={title}
      onClose={onClose}
      actions={<Button label={t('cancel')} variant="outline" onPress={onClose} />}
    >
      <View>
        {items.map(({ onPress, ...item }, index) => (
          <Row
            key={item.label}
            {...item}
            divided={index > 0}
            right={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Window>
  );
}
