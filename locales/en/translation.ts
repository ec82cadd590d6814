import auth from './auth.json';
import blocks from './blocks.json';
import brands from './brands.json';
import catalog from './catalog.json';
import common from './common.json';
import compare from './compare.json';
import errors from './errors.json';
import exportsSection from './exports.json';
import feed from './feed.json';
import history from './history.json';
import inbox from './inbox.json';
import legal from './legal.json';
import mail from './mail.json';
import media from './media.json';
import myProposals from './myProposals.json';
import notificationText from './notificationText.json';
import profile from './profile.json';
import projectEditor from './projectEditor.json';
import projects from './projects.json';
import proposalEditor from './proposalEditor.json';
import proposals from './proposals.json';
import quotes from './quotes.json';
import reports from './reports.json';
import selections from './selections.json';
import settings from './settings.json';
import validation from './validation.json';
import viewer from './viewer.json';
import wallet from './wallet.json';

export const enTranslation = {
  auth,
  blocks,
  brands,
  catalog,
  common,
  compare,
  errors,
  exports: exportsSection,
  feed,
  history,
  inbox,
  legal,
  mail,
  media,
  myProposals,
  notificationText,
  profile,
  projectEditor,
  projects,
  proposalEditor,
  proposals,
  quotes,
  reports,
  selections,
  settings,
  validation,
  viewer,
  wallet,
};
