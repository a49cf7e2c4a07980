import AlignPlan from './project/AlignPlan';
import AskStatus from './project/AskStatus';
import EmailDetail from './project/EmailDetail';
import Members from './project/Members';
import PasteEmail from './project/PasteEmail';
import ProjectEmails from './project/ProjectEmails';
import ProjectForm from './project/ProjectForm';
import SitePlans from './project/SitePlans';
import AnswerMap from './ticket/AnswerMap';
import ComparePhotos from './ticket/ComparePhotos';
import CompleteTicket from './ticket/CompleteTicket';
import Navigate from './ticket/Navigate';
import NewTicket from './ticket/NewTicket';
import Outbox from './ticket/Outbox';
import TicketDetail from './ticket/TicketDetail';

/** The screens that cover the tab bar. */
export const TICKET_SCREENS = { Outbox, NewTicket, TicketDetail, Navigate, CompleteTicket, ComparePhotos };

/** The same, for a project's managers only. */
export const MANAGER_SCREENS = {
  ProjectForm,
  SitePlans,
  AlignPlan,
  Members,
  AskStatus,
  AnswerMap,
  ProjectEmails,
  EmailDetail,
  PasteEmail,
};
