package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/database"
	"covey.app/server/test/testenv"
)

func runCommand(t *testing.T, arguments ...string) error {
	command := newRootCommand()
	command.Writer = io.Discard
	return command.Run(t.Context(), append([]string{"covey"}, arguments...))
}

// configureDatabase points DATABASE_URL at a new database and returns a connection to it.
func configureDatabase(t *testing.T) *gorm.DB {
	t.Setenv("DATABASE_URL", testenv.CreateDatabase(t))
	db, _, err := openDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestSetRoleChangesAnAccount(t *testing.T) {
	db := configureDatabase(t)
	user := testenv.CreateUser(t, db, api.RoleDriver)

	require.NoError(t, runCommand(t, "set-role", strings.ToUpper(user.Email), "moderator"))

	require.NoError(t, db.Take(&user).Error)
	assert.Equal(t, api.RoleModerator, user.Role)
}

func TestSetRoleNamesTheWrongArgument(t *testing.T) {
	configureDatabase(t)

	assert.ErrorContains(t, runCommand(t, "set-role", "unknown@covey.test"), "EMAIL ROLE")
	assert.ErrorContains(t, runCommand(t, "set-role", "unknown@covey.test", "admin"), `not "admin"`)
	assert.ErrorContains(t, runCommand(t, "set-role", "unknown@covey.test", "driver"), "unknown@covey.test")
}

func TestMigrateBuildsTheSchemaOfAnEmptyDatabase(t *testing.T) {
	db := configureDatabase(t)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	require.ErrorContains(t, database.RequireCurrentSchema(t.Context(), db), "covey migrate")

	require.NoError(t, runCommand(t, "migrate"))

	assert.NoError(t, database.RequireCurrentSchema(t.Context(), db))
}

func TestServeRefusesToStartWithoutItsSecret(t *testing.T) {
	t.Setenv("TOKEN_SECRET", "")

	assert.ErrorContains(t, runCommand(t, "serve"), "TOKEN_SECRET")
}
