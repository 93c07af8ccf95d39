package standins

import "arribo/server/dev/fakesunat"

func (s *Set) startSUNAT() error {
	if s.Environment["SUNAT_RATE_URL"] != "" {
		return nil
	}
	s.SUNAT = fakesunat.Start(s.clock)
	s.Environment["SUNAT_RATE_URL"] = s.SUNAT.URL
	s.register("SUNAT", s.SUNAT.Close)
	return nil
}
