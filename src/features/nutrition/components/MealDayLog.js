import { useNavigation } from '@react-navigation/native';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import { memo } from 'react';

import { Card, EntryList, EntryRow, FigureRow, Footnote, SectionHeader } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { colors } from '@/shared/theme';
import { formatNumber, formatTimestampTime, joinDetails, MISSING_FIGURE } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { deleteMealEntry, repeatMeal } from '../actions';
import { QuickMealChips } from './QuickMealChips';
import { MEAL_SLOT_OPTIONS } from '../constants/meals';
import { useQuickMeals } from '../hooks/useQuickMeals';
import { mealStore } from '../store';
import { formatProtein, sumNutrients } from '../utils/meals';

function NutrientTotalsCard({ meals }) {
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(meals);
  const formatGrams = (grams) => (grams === null ? MISSING_FIGURE : `${formatNumber(grams)} g`);
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: 'kcal',
            value: kcal === null ? MISSING_FIGURE : formatNumber(kcal),
            color: colors.calories,
          },
          { label: 'Protein', value: formatGrams(proteinG), color: colors.protein },
          { label: 'Carbs', value: formatGrams(carbsG) },
          { label: 'Fat', value: formatGrams(fatG) },
        ]}
      />
    </Card>
  );
}

const MealRow = memo(function MealRow({ entry }) {
  const navigation = useNavigation();
  const slot = findOption(MEAL_SLOT_OPTIONS, entry.slot);
  return (
    <EntryRow
      icon={slot.icon}
      color={colors.calories}
      title={entry.name ?? slot.label}
      subtitle={joinDetails([formatTimestampTime(entry.at), formatProtein(entry.proteinG)])}
      value={entry.kcal === null ? undefined : formatNumber(entry.kcal)}
      unit="kcal"
      onEdit={() => navigation.navigate('MealForm', { entryId: entry.id })}
      onDelete={() => deleteMealEntry(entry)}
    />
  );
});

export function MealDayLog({ date }) {
  const navigation = useNavigation();
  const meals = mealStore.useRecordsOn(date);
  const { favourites, recentMeals } = useQuickMeals();
  const editFavouritesAction = {
    label: 'Edit favourites',
    onPress: () => navigation.navigate('FavouriteMeals'),
  };

  return (
    <>
      <NutrientTotalsCard meals={meals} />
      {favourites.length + recentMeals.length > 0 && (
        <SectionHeader title="Quick add" action={favourites.length > 0 && editFavouritesAction} />
      )}
      <QuickMealChips
        favourites={favourites}
        recentMeals={recentMeals}
        onSelect={(meal) => repeatMeal({ meal, date })}
      />
      <EntryList
        title="Meals"
        entries={meals}
        renderEntry={(entry) => <MealRow entry={entry} />}
        emptyState={{
          icon: UtensilsIcon,
          color: colors.calories,
          message: 'No meals logged yet.',
        }}
      />
      {meals.length > 0 && <Footnote>{ESTIMATE_NOTE}</Footnote>}
    </>
  );
}
