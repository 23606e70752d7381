import { StyleSheet, View } from 'react-native';

import { Button, DetailScreen, OptionCards, Text } from '@/shared/components';
import { space } from '@/shared/theme';

import { listQuestions } from '../utils/questions';

export function QuestionsStep({ flow }) {
  const questions = listQuestions(flow.questions);
  const isComplete = questions.every(({ name }) => flow.answers[name]);
  return (
    <DetailScreen
      title="Import"
      footer={<Button label="Continue" isDisabled={!isComplete} onPress={flow.submitAnswers} />}
    >
      <Text variant="description">
        Your file can be read in more than one way, and we’d rather ask than guess.
      </Text>
      {questions.map(({ name, title, options }) => (
        <View key={name} style={styles.question}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <OptionCards
            label={title}
            options={options}
            value={flow.answers[name]}
            onChange={(value) => flow.setAnswer(name, value)}
          />
        </View>
      ))}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.gap, marginTop: space.small },
});
