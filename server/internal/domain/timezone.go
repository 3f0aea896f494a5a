package domain

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's zone files.
)

var timezonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)

// locationsByName avoids parsing a zone file on every request.
var locationsByName sync.Map

// LoadTimezone returns the location of an IANA time zone name.
func LoadTimezone(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	// LoadLocation also accepts "", "Local" and host files such as "localtime" or "posix/UTC".
	// Every IANA name starts with a capital letter and has no dot or empty segment.
	if err != nil || name == "Local" || !timezonePattern.MatchString(name) {
		return nil, fmt.Errorf("timezone %q is not an IANA time zone name", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}
