FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /brackish-server ./cmd/server

# This image holds the CA certificates that SMTP and PostgreSQL need for TLS, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /brackish-server /brackish-server
EXPOSE 8080
ENTRYPOINT ["/brackish-server"]
