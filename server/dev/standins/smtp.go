package standins

import (
	"cmp"
	"maps"
	"strconv"

	"arribo/server/dev/fakesmtp"
)

// loopbackClientLimit lets a whole test suite sign in from one address.
const loopbackClientLimit = "1000000"

func (s *Set) startSMTP() (err error) {
	if s.Environment["SMTP_HOST"] != "" {
		return nil
	}
	if s.SMTP, err = fakesmtp.Start(); err != nil {
		return err
	}
	maps.Copy(s.Environment, map[string]string{
		"SMTP_HOST":     s.SMTP.Host,
		"SMTP_PORT":     strconv.Itoa(s.SMTP.Port),
		"SMTP_SECURITY": "none",
		"SMTP_USERNAME": "",
		"SMTP_PASSWORD": "",
		"MAIL_FROM":     "Arribo <no-reply@arribo.test>",
	})
	for _, variable := range []string{"SIGN_IN_CLIENT_HOURLY_CODE_LIMIT", "SIGN_IN_CLIENT_HOURLY_VERIFY_LIMIT"} {
		s.Environment[variable] = cmp.Or(s.Environment[variable], loopbackClientLimit)
	}
	s.register("SMTP", s.SMTP.Close)
	return nil
}
