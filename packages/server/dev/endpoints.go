package main

import (
	"crypto/rand"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/test/smtpsink"
)

const maxClockAdvance = 366 * 24 * time.Hour

// registerDevRoutes adds the endpoints that the preview's control panel and the end-to-end tests use.
func (s *devServer) registerDevRoutes() {
	s.Router.Get("/dev/info", s.getInfo)
	s.Router.Get("/dev/clock", s.getClock)
	s.Router.Post("/dev/clock", s.postClock)
	s.Router.Get("/dev/mail", s.getLastMail)
	s.Router.Post("/dev/users", s.postUser)
	s.Router.Post("/dev/jobs", s.postJobs)
}

func (s *devServer) getInfo(c fiber.Ctx) error {
	return c.JSON(fiber.Map{"isSimulationEnabled": s.options.SimulationEnabled, "logins": testLogins})
}

func (s *devServer) getClock(c fiber.Ctx) error {
	return c.JSON(fiber.Map{"nowMs": s.clock.Now().UnixMilli()})
}

func (s *devServer) postClock(c fiber.Ctx) error {
	var request struct {
		AdvanceMs      float64 `json:"advanceMs"`
		AdvanceSeconds float64 `json:"advanceSeconds"`
	}
	if err := c.Bind().JSON(&request); err != nil {
		return fiber.ErrBadRequest
	}
	seconds := request.AdvanceSeconds + request.AdvanceMs/1000
	if seconds < 0 || seconds > maxClockAdvance.Seconds() {
		return apperror.Invalid(apperror.CodeInvalidRequest, "The clock advances by 0 to 366 days.")
	}
	if err := s.advanceClock(c.Context(), time.Duration(seconds*float64(time.Second))); err != nil {
		return err
	}
	return s.getClock(c)
}

func (s *devServer) getLastMail(c fiber.Ctx) error {
	message, isFound := s.sink.FindLastMessage(c.Query("to"))
	if !isFound {
		return fiber.ErrNotFound
	}
	return c.JSON(fiber.Map{
		"to":      message.To,
		"subject": message.Subject,
		"text":    message.Text,
		"html":    message.HTML,
		"link":    smtpsink.FindLink(message),
	})
}

// postUser creates a user and returns its session. Every field of the body is optional.
func (s *devServer) postUser(c fiber.Ctx) error {
	login := testLogin{Email: rand.Text() + "@covey.test", Password: testPassword, Role: api.RoleDriver, IsOnboarded: true}
	if err := c.Bind().JSON(&login); err != nil || !login.Role.Valid() {
		return fiber.ErrBadRequest
	}
	login.Email = strings.ToLower(login.Email)
	user, err := s.findOrCreateUser(c.Context(), login)
	if err != nil {
		return err
	}
	session, err := s.Accounts.CreateSession(c.Context(), user)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(session)
}

// postJobs runs every background task now, because asynq does not follow a clock jump.
func (s *devServer) postJobs(c fiber.Ctx) error {
	if err := s.Jobs.RunAllTasks(c.Context()); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
