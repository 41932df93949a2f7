import { yupResolver } from '@hookform/resolvers/yup';
import {
  type InitialState,
  NavigationContainer,
  NavigationIndependentTree,
  useTheme as useNavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import type { Catalog } from '../../../api/catalog';
import {
  type RegistrationAnswers,
  type RegistrationDraft,
  useSaveRegistrationDraft,
} from '../../../api/registration';
import AgeStep from './AgeStep';
import BasicsStep from './BasicsStep';
import NicknameStep from './NicknameStep';
import PurposeStep from './PurposeStep';
import { createRegistrationSchema } from './registrationSchema';
import { findStep, STEP_NAMES, type StepParamList } from './steps';
import TagsStep from './TagsStep';

const StepStack = createNativeStackNavigator<StepParamList>();

const EMPTY_DRAFT: RegistrationDraft = {
  is_not_high_school_student: false,
  nickname: '',
  tags: [],
};

type Props = { catalog: Catalog; draft: RegistrationDraft };

/** Returns a history that ends at the first incomplete step of `draft`. */
function createInitialState(
  schema: ObjectSchema<RegistrationAnswers>,
  draft: RegistrationDraft,
): InitialState {
  const step =
    findStep(field => !schema.pick([field]).isValidSync(draft)) ?? 'purpose';
  return {
    routes: STEP_NAMES.slice(0, STEP_NAMES.indexOf(step) + 1).map(name => ({
      name,
    })),
  };
}

/** Each step is a native screen, so the iOS back swipe and Android's back button move between them. */
export default function RegistrationNavigator({
  catalog,
  draft,
}: Props): ReactElement {
  const navigationTheme = useNavigationTheme();
  const saveDraft = useSaveRegistrationDraft();
  const schema = useMemo(
    () => createRegistrationSchema(catalog.tags),
    [catalog],
  );
  const [initialState] = useState(() => createInitialState(schema, draft));
  const form = useForm<RegistrationAnswers>({
    resolver: yupResolver(schema),
    defaultValues: { ...EMPTY_DRAFT, ...draft },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  return (
    <FormProvider {...form}>
      <NavigationIndependentTree>
        <NavigationContainer
          initialState={initialState}
          theme={navigationTheme}
        >
          <StepStack.Navigator screenOptions={{ headerShown: false }}>
            <StepStack.Screen name="age" component={AgeStep} />
            <StepStack.Screen name="nickname" component={NicknameStep} />
            <StepStack.Screen name="basics" component={BasicsStep} />
            <StepStack.Screen name="tags" component={TagsStep} />
            <StepStack.Screen name="purpose" component={PurposeStep} />
          </StepStack.Navigator>
        </NavigationContainer>
      </NavigationIndependentTree>
    </FormProvider>
  );
}
