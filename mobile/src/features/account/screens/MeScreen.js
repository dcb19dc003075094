import { useDispatch, useSelector } from 'react-redux';

import { RowGroup } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { selectThemeMode, setThemeMode } from '../../../store/preferencesSlice';
import { toOptions } from '../../../utils/collections';
import { useExportSessions } from '../../exports/queries';
import { MemberCard } from '../../roster/components/MemberCard';
import { useAccount, useMembership } from '../AccountContext';
import { AccountSection } from '../components/AccountSection';
import { TeamHeader } from '../components/TeamHeader';

const THEME_OPTIONS = toOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function MeScreen({ navigation }) {
  const dispatch = useDispatch();
  const membership = useMembership();
  const themeMode = useSelector(selectThemeMode);
  const exportSessions = useExportSessions();

  return (
    <ScrollScreen header={<TeamHeader title="Me" />}>
      <MemberCard
        member={membership}
        editLabel="Edit profile"
        onEdit={() => navigation.navigate('EditMember', { memberId: membership.id })}
      />
      <TrainingSection />
      <Section title="Appearance">
        <SegmentedControl
          options={THEME_OPTIONS}
          value={themeMode}
          onChange={(mode) => dispatch(setThemeMode(mode))}
        />
      </Section>
      <Section title="Settings and data">
        <RowGroup>
          <LinkRow icon="bell-outline" title="Notifications" routeName="NotificationSettings" />
          <LinkRow icon="shield-lock-outline" title="Who can see my data" routeName="Privacy" />
          <ListRow
            icon="tray-arrow-up"
            title="Export sessions"
            subtitle="A CSV file for any spreadsheet"
            onPress={exportSessions}
          />
        </RowGroup>
      </Section>
      <AccountSection />
    </ScrollScreen>
  );
}

function TrainingSection() {
  const { user } = useAccount();
  const { id, isAdmin, isCoach, isParent, isPlayer } = useMembership();

  return (
    <Section title={isCoach ? 'Team' : 'Training'}>
      <RowGroup>
        {isPlayer && (
          <LinkRow
            icon="chart-line"
            title="My progress"
            subtitle="Streaks, bests and charts"
            routeName="PlayerProfile"
            params={{ playerId: id }}
          />
        )}
        {isPlayer && (
          <LinkRow
            icon="baseball-bat"
            title="Equipment"
            routeName="Equipment"
            params={{ playerId: id }}
          />
        )}
        {isCoach && (
          <LinkRow icon="account-group-outline" title="Roster and invites" routeName="Roster" />
        )}
        <LinkRow icon="calendar-check-outline" title="Plans" routeName="Plans" />
        {isCoach && <LinkRow icon="arm-flex-outline" title="Arms" routeName="Arms" />}
        {!isParent && (
          <LinkRow icon="book-open-variant" title="Drill catalog" routeName="DrillCatalog" />
        )}
        {isCoach && <LinkRow icon="flag-outline" title="Reported sessions" routeName="Reports" />}
        {isAdmin && <LinkRow icon="cog-outline" title="Team settings" routeName="TeamSettings" />}
        {isPlayer && !user.isPairedDevice && (
          <LinkRow
            icon="cellphone-link"
            title="Pair a child’s device"
            subtitle="Their phone gets only this profile"
            routeName="PairedDevices"
          />
        )}
      </RowGroup>
    </Section>
  );
}
