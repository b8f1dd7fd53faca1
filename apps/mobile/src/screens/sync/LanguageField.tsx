import { getLanguageLocale, type Language, LANGUAGE_NAMES, LANGUAGES } from '@tallywalk/core';
import { SelectField, useSnackbar } from '../../components';
import { useI18n, useSession, useSetup } from '../../hooks';

type LanguageChoice = Language | 'automatic';

export function LanguageField() {
  const { t, language } = useI18n();
  const showSnackbar = useSnackbar();
  const isChosen = useSession((state) => state.locale !== null);
  const hasEmail = useSetup((state) => state.currentUser.email !== '');
  const savePreferences = useSetup((state) => state.savePreferences);

  function chooseLanguage(choice: LanguageChoice) {
    const result = savePreferences({
      locale: choice === 'automatic' ? null : getLanguageLocale(choice),
    });
    if (!result.ok) {
      showSnackbar({ tone: 'error', message: t(`phone.saveErrors.${result.errorCode}`) });
    }
  }

  return (
    <SelectField<LanguageChoice>
      label={t('phone.language.label')}
      hint={hasEmail ? t(`phone.language.${isChosen ? 'chosenHint' : 'automaticHint'}`) : undefined}
      options={[
        { value: 'automatic', label: t('phone.language.automatic') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={isChosen ? language : 'automatic'}
      onChange={chooseLanguage}
    />
  );
}
