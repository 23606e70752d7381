import StarIcon from 'lucide-react-native/icons/star';
import TrashIcon from 'lucide-react-native/icons/trash';

import { DetailScreen, EmptyState, Footnote, IconButton, ListRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatNumber, joinDetails } from '@/shared/utils/format';

import { deleteFavouriteMeal } from '../actions';
import { favouriteMealStore } from '../store';
import { formatProtein } from '../utils/meals';

function describeFavourite({ kcal, proteinG }) {
  return joinDetails([kcal !== null && `${formatNumber(kcal)} kcal`, formatProtein(proteinG)]);
}

export function FavouriteMealsScreen({ navigation }) {
  const favourites = favouriteMealStore.useRecords();
  return (
    <DetailScreen title="Favourites">
      {favourites.map((favourite) => (
        <ListRow
          key={favourite.id}
          icon={StarIcon}
          color={colors.mood}
          title={favourite.name}
          subtitle={describeFavourite(favourite)}
          accessory={
            <IconButton
              icon={TrashIcon}
              color={colors.error}
              label={`Remove ${favourite.name}`}
              onPress={() => deleteFavouriteMeal(favourite)}
            />
          }
        />
      ))}
      {favourites.length > 0 ? (
        <Footnote>
          To change a favourite, save a new one with the same name. Removing one keeps the meals you have
          logged.
        </Footnote>
      ) : (
        <EmptyState
          icon={StarIcon}
          color={colors.mood}
          message="Turn on “Save as favourite” in a meal to add it again in one tap."
          action={{ label: 'Add meal', onPress: () => navigation.navigate('MealForm') }}
        />
      )}
    </DetailScreen>
  );
}
