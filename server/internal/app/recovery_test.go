package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/apptest"
	"saturdayfive/server/internal/mail"
)

const address = "alex@example.com"

func putRecoveryEmail(client *apptest.Client, email string) apptest.Response {
	return client.Send(http.MethodPut, "/me/recovery-email", jsonObject{"email": email})
}

func postVerification(client *apptest.Client, code string) apptest.Response {
	return client.Send(http.MethodPost, "/me/recovery-email/verification", jsonObject{"code": code})
}

func postRecovery(server *apptest.Server, email string) apptest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/recovery", jsonObject{"email": email})
}

func linkWithRecoveryEmail(server *apptest.Server, received *inbox, athleteID string) *apptest.Client {
	client := server.Link(athleteID)
	putRecoveryEmail(client, address).RequireStatus(http.StatusAccepted)
	postVerification(client, received.waitForMail().getCode()).RequireStatus(http.StatusOK)
	return client
}

func isEmailRecoveryAvailable(server *apptest.Server) bool {
	return apptest.Decode[api.AuthMethods](server.NewClient().Send(http.MethodPost, "/auth/methods", nil), http.StatusOK).IsEmailRecoveryAvailable
}

func TestRecoveryIsNotOfferedWithoutSMTP(t *testing.T) {
	server := apptest.Start(t, nil)

	assertEqual(t, false, isEmailRecoveryAvailable(server))
	postRecovery(server, address).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeMailNotConfigured)
	putRecoveryEmail(server.Link("A100"), address).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeMailNotConfigured)
}

func TestRecoveryCodeOpensTheAccountOnANewDevice(t *testing.T) {
	server, received := startServerWithSMTP(t)
	client := linkWithRecoveryEmail(server, received, "A100")
	assertEqual(t, true, isEmailRecoveryAvailable(server))

	postRecovery(server, " Alex@Example.com ").RequireStatus(http.StatusAccepted)

	message := received.waitForMail()
	assertEqual(t, address, message.recipient)
	recovered := server.OpenSession("/auth/code", jsonObject{"code": message.getCode()})
	assertEqual(t, client.Session.UserID, recovered.Session.UserID)
	assertEqual(t, new(address), getProfile(recovered).RecoveryEmail)
}

func TestRecoveryMailHasACodeForEachAccountOfTheAddress(t *testing.T) {
	server, received := startServerWithSMTP(t)
	linkWithRecoveryEmail(server, received, "A100")
	linkWithRecoveryEmail(server, received, "A200")

	postRecovery(server, address).RequireStatus(http.StatusAccepted)

	body := received.waitForMail().body
	codes := codePattern.FindAllString(body, -1)
	assertEqual(t, 2, len(codes))
	for _, code := range codes {
		assertContains(t, body, code+" for athlete "+server.OpenSession("/auth/code", jsonObject{"code": code}).Session.Athlete.ID)
	}
}

func TestUnverifiedAndUnknownAddressesReceiveNoRecoveryMail(t *testing.T) {
	server, received := startServerWithSMTP(t)
	putRecoveryEmail(server.Link("A100"), address).RequireStatus(http.StatusAccepted)
	received.waitForMail()

	postRecovery(server, address).RequireStatus(http.StatusAccepted)
	postRecovery(server, "unknown@example.com").RequireStatus(http.StatusAccepted)

	server.Stop()
	assertEqual(t, 0, len(received.mails))
}

func TestRecoveryResponseDoesNotWaitForTheMail(t *testing.T) {
	server, received := startServerWithSMTP(t)
	linkWithRecoveryEmail(server, received, "A100")

	received.Lock()
	response := postRecovery(server, address)
	received.Unlock()

	response.RequireStatus(http.StatusAccepted)
	assertEqual(t, address, received.waitForMail().recipient)
	server.Stop()
	assertEqual(t, false, strings.Contains(server.GetLog(), "recovery mail failed")) // A blocking send would have timed out.
}

func TestMailIsLimitedPerAddressWhetherOrNotItIsKnown(t *testing.T) {
	server, received := startServerWithSMTP(t)
	linkWithRecoveryEmail(server, received, "A100")
	server.AdvanceTime(time.Hour)

	for _, email := range []string{address, "unknown@example.com"} {
		statusCounts := countStatuses(7, func(int) apptest.Response { return postRecovery(server, email) })
		assertEqual(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 2}, statusCounts)
	}
}

func TestMailIsLimitedPerClientAcrossAddresses(t *testing.T) {
	server, _ := startServerWithSMTP(t)

	statusCounts := countStatuses(32, func(index int) apptest.Response { return postRecovery(server, fmt.Sprintf("%d@example.com", index)) })

	assertEqual(t, map[int]int{http.StatusAccepted: 30, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestVerificationCodeServesNoOtherAccountOrPurpose(t *testing.T) {
	server, received := startServerWithSMTP(t)
	putRecoveryEmail(server.Link("A100"), address).RequireStatus(http.StatusAccepted)
	code := received.waitForMail().getCode()

	postCode(server, code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
	postVerification(server.Link("A200"), code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
}

func TestVerificationCodeExpires(t *testing.T) {
	server, received := startServerWithSMTP(t)
	client := server.Link("A100")
	putRecoveryEmail(client, address).RequireStatus(http.StatusAccepted)

	server.AdvanceTime(10 * time.Minute)

	postVerification(client, received.waitForMail().getCode()).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
}

func TestVerificationGuessesAreLimited(t *testing.T) {
	server, _ := startServerWithSMTP(t)
	client := server.Link("A100")

	statusCounts := countStatuses(12, func(int) apptest.Response { return postVerification(client, "0000-0000") })

	assertEqual(t, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestRemovingTheAddressRevokesItsRecoveryCode(t *testing.T) {
	server, received := startServerWithSMTP(t)
	client := linkWithRecoveryEmail(server, received, "A100")
	postRecovery(server, address).RequireStatus(http.StatusAccepted)
	code := received.waitForMail().getCode()

	client.Send(http.MethodDelete, "/me/recovery-email", nil).RequireStatus(http.StatusNoContent)

	assertEqual(t, nil, getProfile(client).RecoveryEmail)
	postCode(server, code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidCode)
}

func TestRejectedMailKeepsTheVerifiedAddressAndLogsNoRecipient(t *testing.T) {
	server, received := startServerWithSMTP(t)
	client := linkWithRecoveryEmail(server, received, "A100")

	putRecoveryEmail(client, rejectedAddress).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeMailUnavailable)

	assertEqual(t, new(address), getProfile(client).RecoveryEmail)
	assertContains(t, server.GetLog(), "reply code 550")
	assertEqual(t, false, strings.Contains(server.GetLog(), "example.com"))
}

func TestMailIsNotSentInClearTextUnlessConfigured(t *testing.T) {
	server, received := startServerWithSMTP(t)
	server.Config.SMTP.TLSMode = mail.TLSModeStartTLS

	putRecoveryEmail(server.StartReplica().Link("A100"), address).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeMailUnavailable)

	assertEqual(t, 0, len(received.mails))
}
