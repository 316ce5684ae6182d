import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ListPanel from '../../../components/ListPanel';
import SectionHeader from '../../../components/SectionHeader';
import { colors, spacing } from '../../../theme/theme';
import { parseAmount } from '../../../utils/parseAmount';
import { getQuestionField } from '../questionFields';

/** Only the typed price can have an `input` that is not an answer. */
const getOpenQuestionError = (input) =>
  input ? parseAmount(input).error : 'Answer this to import.';

/** The questions of `plan`. Its ref has `focusOpenQuestion()`, which also marks each open one. */
const Questions = ({ ref, plan, inputs, currencySymbol, onChange }) => {
  const { questions, openQuestions } = plan;
  const firstOpenFieldRef = useRef(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  useImperativeHandle(ref, () => ({
    focusOpenQuestion() {
      setAreErrorsShown(true);
      firstOpenFieldRef.current.focus();
    },
  }));

  function renderQuestion(question) {
    const { component: Field, hint, ...fieldProps } = getQuestionField(question, currencySymbol);
    const input = inputs[question.name] ?? null;
    const hasError = areErrorsShown && openQuestions.includes(question);
    return (
      <View key={question.name} style={styles.question}>
        <Field
          ref={question === openQuestions[0] ? firstOpenFieldRef : null}
          value={input}
          error={hasError ? getOpenQuestionError(input) : undefined}
          onChange={(value) => onChange(question.name, value)}
          {...fieldProps}
        />
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      </View>
    );
  }

  if (questions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Questions"
        caption={`${questions.length - openQuestions.length} of ${questions.length} answered`}
      />
      <ListPanel>{questions.map(renderQuestion)}</ListPanel>
    </>
  );
};

const styles = StyleSheet.create({
  question: { gap: spacing.xs, paddingVertical: spacing.md },
});

export default Questions;
