import type { ReactNode } from 'react';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { LANGUAGES, THEMES } from '@pora/core/model/records';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { RowGroup, SectionTitle, SwitchRow } from '@/components/ui/rows';
import { SheetRow } from '@/components/ui/sheet-row';
import { Notices } from '@/features/shell/notices';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { LANGUAGE_NAMES } from '@/lib/i18n';
import { useFeatures } from '@/lib/queries';
import { zoneCity } from '@/lib/time-zones';
import { usePlanner } from '@/store/planner-store';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { MessagesSection } from './messages-section';
import { saveSettings, saveUser } from './save-preferences';
import { ZoneSheet } from './zone-sheet';

function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, language, aiEnabled } = usePlanner(userOf);
  const { theme } = usePlanner(settingsOf);
  const { ai } = useFeatures();
  return (
    <RowGroup>
      <SheetRow icon="globe-outline" tone="done" label={t('settings.timeZone')} value={zoneCity(timeZone)}>
        {close => <ZoneSheet value={timeZone} onChange={next => saveUser({ timeZone: next })} onClose={close} />}
      </SheetRow>
      <SheetRow icon="language-outline" tone="info" label={t('settings.language')} value={LANGUAGE_NAMES[language]}>
        {close => (
          <ChoiceSheet
            label={t('settings.language')}
            choices={LANGUAGES.map(id => ({ id, label: LANGUAGE_NAMES[id] }))}
            value={language}
            onChange={next => saveUser({ language: next })}
            onClose={close}
          />
        )}
      </SheetRow>
      <SheetRow icon="contrast-outline" tone="pink" label={t('settings.theme')} value={t(`settings.themes.${theme}`)}>
        {close => (
          <ChoiceSheet
            label={t('settings.theme')}
            choices={THEMES.map(id => ({ id, label: t(`settings.themes.${id}`) }))}
            value={theme}
            onChange={next => saveSettings({ theme: next })}
            onClose={close}
          />
        )}
      </SheetRow>
      {ai && (
        <SwitchRow
          icon="sparkles-outline"
          label={t('settings.ai')}
          detail={t('ai.sends')}
          on={aiEnabled}
          onChange={on => saveUser({ aiEnabled: on })}
        />
      )}
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = usePlanner(userOf);
  return (
    <Screen nested title={t('settings.title')} subtitle={displayName}>
      <ScreenScroll>
        <Notices />
        <SectionTitle title={t('settings.messages')} />
        <MessagesSection />
        <SectionTitle title={t('settings.general')} />
        <GeneralSection />
        <SectionTitle title={t('settings.data')} />
        <DataSection />
        <SectionTitle title={t('settings.account')} />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  );
}
