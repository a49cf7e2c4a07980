const PASTE = 'Open it in your mail app and paste its text instead.';

const CAUSES = {
  emptyFile: 'This file is empty.',
  outlookMsg: `This is an Outlook .msg file, not an .eml file. ${PASTE}`,
  notEmail: 'This file is not an email: it has no sender or subject. Save the email as an .eml file.',
  mailbox: 'This file is a mailbox that holds several emails. Save each one as its own .eml file.',
  encrypted: `This email is encrypted or sealed with a signature. ${PASTE}`,
  outlookRichText: `This email's text is locked in Outlook's winmail.dat format. ${PASTE}`,
  attachmentsOnly: 'This email has attachments but no text, and attachments are not read.',
  noText: 'This email has no text.',
  charset: `This email's character set is missing or wrong, so some of its text would be garbled. ${PASTE}`,
  tooComplex: `This email has too many parts, or too much layout, to read. ${PASTE}`,
};

const WRONG_KIND = ['outlookMsg', 'notEmail', 'mailbox'];

export class UnreadableEmail extends Error {
  constructor(cause) {
    super(CAUSES[cause]);
    this.isWrongKind = WRONG_KIND.includes(cause);
    this.isEmptyFile = cause === 'emptyFile';
  }
}
