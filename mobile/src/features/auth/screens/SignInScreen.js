import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import * as yup from 'yup';

import { describeError } from '../../../api/errorMessages';
import { LogoMark, Seam } from '../../../components/artwork';
import { Button, TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { submitForm, useValidatedForm } from '../../../components/form/forms';
import { EMAIL_INPUT_PROPS } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { emailSchema } from '../../../utils/validation';
import { InvitePreviewNotice } from '../../invites/components/InvitePreviewNotice';
import { selectAuth } from '../authSlice';
import { useAuthRequests } from '../queries';

const WORDMARK_WIDTH = 170;
const schema = yup.object({ email: emailSchema });

export function SignInScreen({ navigation }) {
  const { width } = useWindowDimensions();
  const { sendSignInCode } = useAuthRequests();
  const { wasTokenRefused, pendingInviteCode } = useSelector(selectAuth);
  const form = useValidatedForm(schema, { email: '' });
  const hasNoInvite = form.formState.errors.root?.type === 'invite_not_found';
  const openWithEmail = (routeName) => navigation.navigate(routeName, form.getValues());

  async function requestCode({ email }) {
    await sendSignInCode(email);
    navigation.navigate('VerifyCode', { email });
  }

  return (
    <Screen>
      <Seam size={Math.min(width - WORDMARK_WIDTH, 260)} opacity={0.55} />
      <Seam size={width / 5} opacity={0.3} style={styles.bottomSeam} />
      <ScrollContent>
        <Column gap={12} justify="center" style={styles.content}>
          <View style={styles.brand}>
            <LogoMark size={68} />
            <Text variant="display" role="heading" style={styles.name}>
              Cagework
            </Text>
            <Text variant="lead" color="textMuted">
              The work between practices,{'\n'}seen by your whole team.
            </Text>
          </View>
          {wasTokenRefused && <Notice title={describeError({ code: 'unauthorized' })} />}
          {pendingInviteCode && (
            <InvitePreviewNotice key={pendingInviteCode} code={pendingInviteCode} />
          )}
          <Card style={styles.card}>
            <FormTextField
              form={form}
              name="email"
              label="Email your coach invited"
              {...EMAIL_INPUT_PROPS}
              autoComplete="email"
              enterKeyHint="send"
              onSubmitEditing={() => submitForm(form, requestCode)}
            />
            <SubmitButton form={form} title="Email me a code" onSubmit={requestCode} />
            {hasNoInvite && (
              <Text variant="caption" color="textMuted">
                Check the spelling, or ask your coach for an invite. To start a new team, request
                access below.
              </Text>
            )}
            <Button
              title="I have a code"
              icon="ticket-confirmation-outline"
              variant="secondary"
              onPress={() => navigation.navigate('EnterCode')}
            />
            <TextButton
              title="Use a password instead"
              color="textMuted"
              onPress={() => openWithEmail('PasswordSignIn')}
            />
          </Card>
          <Row gap={6} justify="center" wrap>
            <Text color="textMuted">New to the app?</Text>
            <TextButton title="Request access" onPress={() => openWithEmail('AccessRequest')} />
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomSeam: { top: 'auto', right: 'auto', bottom: 0, left: 0, transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1 },
  brand: { paddingTop: 32, paddingBottom: 20 },
  name: { marginTop: 10 },
  card: { padding: 20, paddingBottom: 8 },
});
