import {addHours} from 'date-fns/addHours';
import type {CoachReport} from '~/api/schema';
import {requireOwner} from './accountRoutes';
import {ErrorReply, type FakeServer} from './fakeServer';
import {createCoachReport} from './sampleCoachReport';

interface CoachRouteOptions {
  /** The reports that exist from the start, newest first. */
  reports?: CoachReport[];
  /** Lifts the quota of one new report, as Pro does. */
  isUnlimited?: boolean;
  unlockTime?: Date;
}

export function addCoachRoutes(
  server: FakeServer,
  {
    reports: initialReports = [],
    isUnlimited = false,
    unlockTime = addHours(Date.now(), 1),
  }: CoachRouteOptions = {},
): void {
  let reports = initialReports;
  let createdCount = 0;
  const isQuotaUsed = (): boolean => !isUnlimited && createdCount > 0;

  function findReport(id: string | undefined): CoachReport {
    const report = reports.find(item => item.id === id);
    if (!report) {
      throw new ErrorReply(404, 'report_not_found');
    }
    return report;
  }

  server.reply('post', '/coach/reports', request => {
    requireOwner(request);
    if (isQuotaUsed()) {
      throw new ErrorReply(403, 'coach_limit_reached');
    }
    createdCount += 1;
    const report = {
      ...createCoachReport(`new-${createdCount}`),
      ...request.body,
    };
    reports = [report, ...reports];
    return report;
  });
  server.reply('get', '/coach/reports', request => {
    requireOwner(request);
    const nextFreeReportAt = isQuotaUsed() ? unlockTime.toISOString() : null;
    return {items: reports, nextFreeReportAt};
  });
  server.reply('get', '/coach/reports/{report_id}', ({path}) =>
    findReport(path.report_id),
  );
  server.reply('patch', '/coach/reports/{report_id}', ({path, body}) => {
    const renamed = {...findReport(path.report_id), ...body};
    reports = reports.map(item => (item.id === renamed.id ? renamed : item));
    return renamed;
  });
  server.reply('delete', '/coach/reports/{report_id}', ({path}) => {
    const deleted = findReport(path.report_id);
    reports = reports.filter(item => item !== deleted);
  });
}
