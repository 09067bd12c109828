import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Input } from '@/components/Input';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/context/ServicesContext';
import { getLogPlace } from '@/domain/history/logText';
import { LIMITS } from '@/domain/limits';
import {
  filterPlaces,
  findShopByName,
  listTypedPlaces,
  type Place,
  toShopPlace,
  toTypedPlace,
} from '@/domain/logging/places';
import { useRecords } from '@/hooks/data/useRecords';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';

interface PlaceSheetProps {
  place: Place;
  onChange(place: Place): void;
  onClose(): void;
}

export function PlaceSheet({ place, onChange, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const fields = useFieldSchemas();
  const allShops = useRecords('shops');
  const logs = useRecords('serviceLogs');
  const [text, setText] = useState('');
  const typedPlaces = useMemo(() => listTypedPlaces(logs), [logs]);
  const name = fields.name.cast(text);
  const { shops, recentPlaces } = filterPlaces(
    allShops,
    typedPlaces.length > 0 ? typedPlaces : [t('history.place.suggestion')],
    name,
  );
  const namedShop = findShopByName(allShops, name);

  function selectPlace(selection: Place): void {
    onChange(selection);
    onClose();
  }

  /** Closing the sheet keeps typed text. */
  function finishTyping(): void {
    if (name === '') onClose();
    else selectPlace(namedShop ? toShopPlace(namedShop) : toTypedPlace(name));
  }

  function renderOption(icon: IconName, option: Place) {
    const isSelected = option.shopId === place.shopId && option.placeText === place.placeText;
    return (
      <ListRow
        key={option.shopId ?? option.placeText}
        leading={<IconTile name={icon} tone="neutral" size={36} />}
        title={getLogPlace(option)}
        trailing={isSelected ? <Icon name="check" tone="primary" /> : null}
        onPress={() => selectPlace(option)}
      />
    );
  }

  const removeButton = getLogPlace(place) !== '' && (
    <Button
      variant="text"
      label={t('history.place.remove')}
      onPress={() => selectPlace(toTypedPlace(''))}
    />
  );

  return (
    <Sheet title={t('history.place.label')} onClose={finishTyping} footer={removeButton}>
      <Input
        label={t('history.place.input')}
        placeholder={t('history.place.input')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={finishTyping}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        enterKeyHint="done"
        leading={<Icon name="place" size={22} />}
      />
      {name !== '' && !namedShop && (
        <View>
          <ListRow
            leading={<IconTile name="place" size={36} />}
            title={t('history.place.use', { name })}
            subtitle={t('history.place.useHint')}
            trailing={null}
            onPress={finishTyping}
          />
          <ListRow
            leading={<IconTile name="add-business" size={36} />}
            title={t('history.place.saveShop', { name })}
            subtitle={t('history.place.saveShopHint')}
            trailing={null}
            onPress={() => selectPlace(toShopPlace({ id: createId(), name }, true))}
          />
        </View>
      )}
      {recentPlaces.length > 0 && (
        <View>
          <SectionTitle title={t('history.place.recent')} />
          {recentPlaces.map((placeText) => renderOption('place', toTypedPlace(placeText)))}
        </View>
      )}
      {shops.length > 0 && (
        <View>
          <SectionTitle title={t('history.place.shops')} />
          {shops.map((shop) => renderOption('storefront', toShopPlace(shop)))}
        </View>
      )}
    </Sheet>
  );
}
