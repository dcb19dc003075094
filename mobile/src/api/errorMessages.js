const SAVE_AS_CSV = 'In your spreadsheet app, choose Save As or Export, then “CSV UTF-8”.';

const MESSAGES_BY_CODE = {
  network: 'Can’t reach Cagework. Check your connection and try again.',
  timeout: 'Cagework took too long to answer. Try again.',
  internal_error: 'Cagework had a problem on its end. Give it a moment.',
  rate_limited: 'Too many tries. Wait 15 minutes, then try again.',
  daily_limit_reached: 'That’s the limit for one day. Try again tomorrow.',
  validation_failed: 'Something here isn’t right. Check it and try again.',
  body_too_large: 'That file is too big. A roster can be 1 MB, and a video 250 MB.',

  unauthorized: 'You were signed out. Sign in again to keep going.',
  membership_inactive: 'This profile is no longer on the team.',
  access_denied: 'Your profile doesn’t have access to this.',
  invite_not_found: 'No invite found for this email.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  code_incorrect: 'That code isn’t right. Check your newest email.',
  code_expired: 'That code has expired. Send a new one.',
  password_incorrect: 'That password doesn’t match this email.',
  pairing_code_invalid: 'That code is wrong or has expired. Ask for a new one.',

  invite_code_not_found: 'We can’t find that code. Check your newest invite email.',
  invite_expired: 'This invite has expired. Ask your coach to send it again.',
  invite_revoked: 'This invite was canceled. Ask your coach for a new one.',
  invite_used: 'This invite was already used. Sign in with the email that accepted it.',
  invite_email_mismatch: 'This invite is for a different email. Sign in with the one that got it.',
  pending_invite_not_found: 'This invite was already accepted or canceled.',
  already_member: 'This email already has that role on the team.',
  player_has_user: 'This player already has a sign-in.',

  last_admin:
    'A team needs an admin. In Team settings, transfer the role or delete the team first.',
  successor_not_coach: 'Only a coach can take over as admin.',
  duplicate_role: 'This person already has a profile with that role, perhaps under Removed.',
  role_requires_user: 'A player needs a sign-in before they can have another role.',
  parent_has_no_player: 'Restore this parent’s player first, or send a new invite.',
  member_not_found: 'This person is no longer on the team.',
  player_not_found: 'This player is no longer on the team.',

  session_not_found: 'This session was deleted.',
  session_too_old: 'Sessions can only go back 30 days.',
  session_in_future: 'That time is in the future. Check the date and your phone’s clock.',
  equipment_not_found: 'That equipment is no longer on the list.',
  drill_not_found: 'That drill is no longer available.',
  drill_name_taken: 'Your team already has a drill with this name, perhaps under Archived.',
  drill_in_plan: 'A current plan uses this drill, so players need to see it.',
  drill_not_shared: 'A plan can only use drills that are shared with the team.',

  camera_denied:
    'Cagework needs the camera to film a drill. You can still save without a photo or video.',
  library_denied:
    'Cagework needs your photos to attach one. You can still save without a photo or video.',
  picker_unavailable: 'That camera or file isn’t available. Try another one.',
  file_copy_failed: 'This phone couldn’t keep that photo or video. Free up space, or remove it.',
  media_load_failed: 'Photos and videos need a connection. Check yours and try again.',
  file_missing: 'The file is no longer on this phone.',
  media_empty: 'That file is empty.',
  media_damaged: 'That file is damaged or cut short.',
  media_heic: 'HEIC photos don’t work here. Save it as a JPEG first.',
  media_unsupported: 'Use a JPEG, PNG or WebP photo, or an MP4 or MOV video.',
  media_limit_reached: 'A session can hold 5 photos and videos.',
  media_not_found: 'This photo or video was removed.',
  photo_too_large: 'A photo can be up to 20 MB and 64 megapixels.',
  video_too_large: 'A video can be up to 250 MB.',
  video_too_long: 'A video can be up to 60 seconds.',
  video_unavailable: 'Video uploads aren’t available right now.',

  goal_not_found: 'This goal was deleted.',
  goal_not_open: 'This challenge is no longer open to join.',
  plan_not_found: 'This plan was deleted.',
  plan_past_locked: 'Past days can’t change. Pick today or later.',
  already_nudged: 'This player already got a nudge today.',
  flag_not_found: 'This flag no longer applies.',
  feedback_not_found: 'This comment was already deleted.',
  report_not_found: 'Another coach already handled this report.',

  roster_is_workbook: `That file is a workbook. ${SAVE_AS_CSV}`,
  roster_not_utf8: `That file’s text encoding would garble names. ${SAVE_AS_CSV}`,
  roster_no_name_column:
    'We can’t find the names. Add a header row with “Name”, or “First” and “Last”.',
  roster_unclosed_quote:
    'A cell starts with a quotation mark that never ends. Remove it and try again.',
  roster_empty: 'There are no players under the header row.',
  roster_too_long: 'A roster can have up to 500 rows.',
};

/** Returns an error, or anything else that has its `code`, in the user's words. */
export function describeError({ code }) {
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Try again.';
}
