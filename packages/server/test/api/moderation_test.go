package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/moderation"
	"covey.app/server/test/harness"
)

type moderationFixture struct {
	server    *harness.Server
	moderator *harness.Client
	reporter  *harness.Client
	incident  api.Incident
}

func newModerationFixture(t *testing.T) moderationFixture {
	server := harness.Start(t)
	f := moderationFixture{server: server, moderator: server.CreateUser(api.RoleModerator), reporter: server.CreateDriver()}
	f.incident = harness.Decode[api.ReportResult](f.postReport(api.IncidentTypeCrash)).Incident
	return f
}

// postReport reports on I-10 West in Tempe, after the interval between reports.
func (f moderationFixture) postReport(incidentType api.IncidentType) *harness.Response {
	f.server.Clock.Advance(3 * time.Minute)
	return f.reporter.Post("/reports", api.ReportInput{
		ClientReportID: uuid.NewString(), Type: incidentType, Lat: 33.356, Lng: -111.971, HeadingDeg: new(0.0), Note: new("Left lane"),
	})
}

func (f moderationFixture) addFlags(reason api.FlagReason, count int) {
	for range count {
		f.server.CreateDriver().Post("/incidents/"+f.incident.ID.String()+"/flags", harness.Object{"reason": reason}).
			RequireStatus(http.StatusNoContent)
	}
}

func (f moderationFixture) postDecision(decision api.CaseDecision) *harness.Response {
	return f.moderator.Post("/moderation/incidents/"+f.incident.ID.String()+"/decisions", api.CaseDecisionInput{Decision: decision})
}

func (f moderationFixture) listQueue() []api.ModerationCase {
	return harness.DecodeItems[api.ModerationCase](f.moderator.Get("/moderation/queue"))
}

func (f moderationFixture) listVisibleIncidents() []api.Incident {
	return harness.DecodeItems[api.Incident](f.server.CreateDriver().Get("/incidents"))
}

func (f moderationFixture) getReporter() api.User {
	return harness.Decode[api.User](f.reporter.Get("/me"))
}

func getSuspensionPath(user *harness.Client) string {
	return "/moderation/suspensions/" + user.User.ID.String()
}

func TestFiveFlagsHideAReportAndQueueItWithItsEvidence(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	require.Empty(t, f.listQueue())

	f.addFlags(api.FlagReasonInaccurate, 2)
	f.addFlags(api.FlagReasonSpam, 3)

	assert.Empty(t, f.listVisibleIncidents())
	queue := f.listQueue()
	require.Len(t, queue, 1)
	assert.True(t, queue[0].IsHidden)
	assert.Equal(t, "Left lane", queue[0].Incident.Note)
	assert.Equal(t, []api.FlagTally{{Reason: api.FlagReasonSpam, Count: 3}, {Reason: api.FlagReasonInaccurate, Count: 2}}, queue[0].Flags)
	expectedReporter := api.Reporter{ID: f.reporter.User.ID, Role: api.RoleDriver, Trust: 50, CreatedAt: f.reporter.User.CreatedAt, ReportCount: 1}
	assert.Equal(t, &expectedReporter, queue[0].Reporter)
}

func TestKeepRestoresAHiddenReportWithoutPenalty(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	f.addFlags(api.FlagReasonSpam, 5)

	f.postDecision(api.CaseDecisionKeep).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listVisibleIncidents(), 1)
	assert.Empty(t, f.listQueue())
	assert.Equal(t, 50, f.getReporter().Trust)
}

func TestClearEndsAReportWithoutPenalty(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)

	f.postDecision(api.CaseDecisionClear).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listVisibleIncidents())
	assert.Equal(t, 50, f.getReporter().Trust)
}

func TestRemoveCostsTheReporterFiveTrustOnce(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)

	f.postDecision(api.CaseDecisionRemove).RequireStatus(http.StatusNoContent)
	f.postDecision(api.CaseDecisionRemove).RequireProblem(http.StatusConflict, "incident_already_removed")

	assert.Empty(t, f.listVisibleIncidents())
	assert.Equal(t, 45, f.getReporter().Trust)
}

func TestTrustStopsAtZero(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	require.NoError(t, f.server.App.DB.Model(&f.reporter.User).Update("trust", 3).Error)

	f.postDecision(api.CaseDecisionRemove).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.getReporter().Trust)
}

func TestReportOfADeletedAccountCanBeRemoved(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	f.addFlags(api.FlagReasonSpam, 1)
	f.reporter.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.listQueue()[0].Reporter)
	f.postDecision(api.CaseDecisionRemove).RequireStatus(http.StatusNoContent)
}

func TestCaseShowsTheReportersOtherReports(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	f.postDecision(api.CaseDecisionRemove).RequireStatus(http.StatusNoContent)
	later := harness.Decode[api.ReportResult](f.postReport(api.IncidentTypeDebris)).Incident

	detail := harness.Decode[api.ModerationCaseDetail](f.moderator.Get("/moderation/incidents/" + later.ID.String()))

	expected := api.PastReport{ID: f.incident.ID, Type: api.IncidentTypeCrash, Note: "Left lane", IsRemoved: true, CreatedAt: f.incident.CreatedAt}
	assert.Equal(t, []api.PastReport{expected}, detail.OtherReports)
	assert.Equal(t, 2, detail.Case.Reporter.ReportCount)
	assert.Equal(t, 1, detail.Case.Reporter.RemovedCount)
}

func TestSuspendedUserReadsIncidentsButCannotReportUntilReinstated(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)

	f.moderator.Put(getSuspensionPath(f.reporter), nil).RequireStatus(http.StatusNoContent)
	assert.True(t, f.getReporter().Suspended)
	assert.Len(t, harness.DecodeItems[api.Incident](f.reporter.Get("/incidents")), 1)
	f.postReport(api.IncidentTypeDebris).RequireProblem(http.StatusForbidden, "account_suspended")

	f.moderator.Delete(getSuspensionPath(f.reporter)).RequireStatus(http.StatusNoContent)
	assert.False(t, harness.Decode[api.ReportResult](f.postReport(api.IncidentTypeDebris)).IsMerged)
}

func TestModeratorsAndUnknownUsersCannotBeSuspended(t *testing.T) {
	t.Parallel()
	moderator := harness.Start(t).CreateUser(api.RoleModerator)

	moderator.Put(getSuspensionPath(moderator), nil).RequireProblem(http.StatusConflict, "moderator_not_suspendable")
	moderator.Put("/moderation/suspensions/"+uuid.NewString(), nil).RequireProblem(http.StatusNotFound, "user_not_found")
}

func TestLogListsEachDecisionOnceNewestFirst(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	f.postDecision(api.CaseDecisionRemove).RequireStatus(http.StatusNoContent)
	for range 2 {
		f.moderator.Put(getSuspensionPath(f.reporter), nil).RequireStatus(http.StatusNoContent)
	}

	suspension := api.ModerationLogEntry{
		ID: 2, Action: api.ModerationActionSuspend, CreatedAt: f.server.Clock.Now(),
		ModeratorEmail: &f.moderator.User.Email, UserID: &f.reporter.User.ID, UserDisplayName: new(""),
	}
	removal := suspension
	removal.ID, removal.Action, removal.IncidentID, removal.IncidentType = 1, api.ModerationActionRemove, &f.incident.ID, &f.incident.Type
	assert.Equal(t, []api.ModerationLogEntry{suspension, removal}, harness.DecodeItems[api.ModerationLogEntry](f.moderator.Get("/moderation/log")))
}

func TestLogAndSuspendedUsersArePaged(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	moderator := server.CreateUser(api.RoleModerator)
	for range moderation.PageSize + 1 {
		moderator.Put(getSuspensionPath(server.CreateDriver()), nil).RequireStatus(http.StatusNoContent)
	}

	firstUsers := harness.Decode[api.ReporterPage](moderator.Get("/moderation/suspensions"))
	lastUsers := harness.Decode[api.ReporterPage](moderator.Get("/moderation/suspensions?after=" + firstUsers.NextCursor.String()))
	assert.Len(t, firstUsers.Items, moderation.PageSize)
	assert.Len(t, lastUsers.Items, 1)
	assert.Nil(t, lastUsers.NextCursor)

	assert.Equal(t, new(int64(2)), harness.Decode[api.ModerationLogPage](moderator.Get("/moderation/log")).NextCursor)
	assert.Len(t, harness.DecodeItems[api.ModerationLogEntry](moderator.Get("/moderation/log?before=2")), 1)
}
