package devserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

type jsonObject = map[string]any

func (s *Server) registerControlRoutes(mux *http.ServeMux) {
	mux.Handle("POST /dev/sessions", controlHandler(s.handleCreateSession))
	mux.Handle("PUT /dev/clock", controlHandler(s.handleSetClock))
	mux.Handle("POST /dev/jobs", controlHandler(s.handleRunJobs))
	mux.Handle("GET /dev/database", controlHandler(s.handleGetDatabase))
	mux.HandleFunc("GET /dev/legal/{setting}", serveLegalPage)
}

func (s *Server) handleCreateSession(request *http.Request) (jsonObject, error) {
	var body SessionRequest
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode request body: %w", err)
	}
	profile, token, err := s.CreateSession(request.Context(), body)
	return jsonObject{"token": token, "profileId": profile.ID}, err
}

func (s *Server) handleSetClock(request *http.Request) (jsonObject, error) {
	var body struct {
		Now *time.Time `json:"now"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode request body: %w", err)
	}
	if body.Now == nil {
		s.Clock.Reset()
	} else {
		s.Clock.Set(*body.Now)
	}
	return jsonObject{"now": s.Clock.Now()}, nil
}

func (s *Server) handleRunJobs(request *http.Request) (jsonObject, error) {
	return jsonObject{}, s.App.RunJobsOnce(request.Context())
}

func (s *Server) handleGetDatabase(*http.Request) (jsonObject, error) {
	return jsonObject{"url": s.App.Config.Database.URL}, nil
}

// controlHandler responds with its result as JSON, or with its error and status 400.
type controlHandler func(*http.Request) (jsonObject, error)

func (handle controlHandler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	body, err := handle(request)
	if err != nil {
		writer.WriteHeader(http.StatusBadRequest)
		body = jsonObject{"message": err.Error()}
	}
	_ = json.NewEncoder(writer).Encode(body) // Fails only if the client has disconnected.
}

func serveLegalPage(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "text/plain; charset=utf-8")
	fmt.Fprintf(writer, "In production, this link opens the page that the setting %s names.\n", request.PathValue("setting"))
}
