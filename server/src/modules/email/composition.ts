import { createDateFormatter, listNotificationDetails } from '@sivitas/contract';
import type { MailMessage } from '../../infrastructure/mailer';
import type { OutboxMessage } from './outboxRepository';
import { renderEmailHtml, renderEmailText, type EmailView } from './template';
import { emailTexts } from './texts';

type ContentView = Pick<EmailView, 'title' | 'senderName' | 'body' | 'details'>;

function describeContent({ content, recipient, timezone }: OutboxMessage): ContentView {
  const { bodies } = emailTexts[recipient.language];
  switch (content.type) {
    case 'announcement':
      return {
        title: content.title,
        senderName: content.authorName,
        body: content.body,
        details: [],
      };
    case 'activity_message':
      return {
        title: content.activityTitle,
        senderName: content.senderName,
        body: content.body,
        details: [],
      };
    case 'grades_published':
      return { title: content.courseTitle, body: bodies.grades_published, details: [] };
    default:
      return {
        title: content.activityTitle,
        body: bodies[content.type],
        details: listNotificationDetails(
          content,
          createDateFormatter(recipient.language, timezone),
        ),
      };
  }
}

function getLinkPath({ content }: OutboxMessage): string {
  if (content.type === 'announcement') return `/open/announcement/${content.announcementId}`;
  if (content.type === 'grades_published') return `/open/grades/${content.sectionId}`;
  return `/open/activity/${content.activityId}`;
}

/** Words `message` in its recipient's language and in campus time. */
export async function composeMail(message: OutboxMessage, publicUrl: string): Promise<MailMessage> {
  const { content, institutionName } = message;
  const { fullName, email, language } = message.recipient;
  const view: EmailView = {
    ...describeContent(message),
    language,
    institutionName,
    heading: emailTexts[language].headings[content.type],
    linkUrl: `${publicUrl}${getLinkPath(message)}?language=${language}`,
  };
  return {
    messageId: `<${message.id}@${new URL(publicUrl).hostname}>`,
    to: { name: fullName, address: email },
    subject: content.type === 'announcement' ? view.title : `${view.heading}: ${view.title}`,
    text: renderEmailText(view),
    html: String(await renderEmailHtml(view)),
  };
}
