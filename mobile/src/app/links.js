import { getLinkingURL } from 'expo-linking';
import { APP_PATH } from '@domain/links';

const projectScreen = (path) => `projects/:projectId/${path}`;

/** The address of each screen: the web app's URLs, and the phone's jobsite:// links. */
export const linking = {
  prefixes: ['jobsite://'],
  // The latest link, not the one that launched the app: it may have come while signing in.
  getInitialURL: getLinkingURL,
  config: {
    path: APP_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          ProjectsTab: {
            initialRouteName: 'Projects',
            screens: { Projects: 'projects', SiteMap: 'projects/:projectId' },
          },
          MyTickets: 'my-tickets',
          Alerts: 'alerts',
          Settings: 'settings',
        },
      },
      Outbox: 'waiting',
      NewTicket: projectScreen('ticket'),
      TicketDetail: 'tickets/:ticketId',
      Navigate: 'tickets/:ticketId/navigate',
      CompleteTicket: 'tickets/:ticketId/complete',
      ComparePhotos: 'tickets/:ticketId/photos',
      ProjectForm: 'project/:projectId?',
      SitePlans: projectScreen('plans'),
      AlignPlan: projectScreen('align'),
      Members: projectScreen('members'),
      AskStatus: projectScreen('ask'),
      AnswerMap: projectScreen('answer-map'),
      ProjectEmails: projectScreen('emails'),
      EmailDetail: projectScreen('emails/:emailId'),
      PasteEmail: projectScreen('paste-email'),
    },
  },
};
