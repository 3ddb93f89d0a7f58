// Package display delivers each event's current results to open pages.
package display

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/gorilla/websocket"
	"github.com/maypok86/otter/v2"

	"fleetline/server/internal/publication"
)

const snapshotCacheBytes = 32 << 20

// Snapshot is one immutable version of an event's results, rendered once for all viewers.
type Snapshot struct {
	publication.Publication
	// Title and HTML are empty after a take-down.
	Title string
	HTML  string
	// UpdateJSON is what a page receives over WebSocket or by polling.
	UpdateJSON []byte
	message    *websocket.PreparedMessage
}

type update struct {
	Version   int64     `json:"version"`
	UpdatedAt time.Time `json:"updatedAt"`
	Title     string    `json:"title"`
	HTML      string    `json:"html"`
}

type snapshotKey struct {
	code    string
	version int64
}

// SnapshotLoader caches snapshots by version. It reads the current version from PostgreSQL on every call, so a missed
// notification cannot make it return old results.
type SnapshotLoader struct {
	publications *publication.Service
	cache        *otter.Cache[snapshotKey, *Snapshot]
}

// NewSnapshotLoader returns a SnapshotLoader with an empty cache.
func NewSnapshotLoader(publications *publication.Service) *SnapshotLoader {
	return &SnapshotLoader{
		publications: publications,
		cache: otter.Must(&otter.Options[snapshotKey, *Snapshot]{
			MaximumWeight: snapshotCacheBytes,
			Weigher: func(_ snapshotKey, snapshot *Snapshot) uint32 {
				return uint32(len(snapshot.HTML) + len(snapshot.UpdateJSON)) //nolint:gosec // The body limit bounds both.
			},
		}),
	}
}

// Load returns the current snapshot for a normalized public code, or publication.ErrNotFound.
func (l *SnapshotLoader) Load(ctx context.Context, code string) (*Snapshot, error) {
	var missingVersion int64
	for {
		current, err := l.publications.FindByCode(ctx, code)
		if err != nil {
			return nil, err
		}
		build := func(context.Context, snapshotKey) (*Snapshot, error) { return l.buildSnapshot(current) }
		snapshot, err := l.cache.Get(ctx, snapshotKey{code, current.Version()}, otter.LoaderFunc[snapshotKey, *Snapshot](build))
		if !errors.Is(err, fs.ErrNotExist) || current.Version() == missingVersion {
			return snapshot, err
		}
		// A newer change may have removed the file after the row was read.
		missingVersion = current.Version()
	}
}

func (l *SnapshotLoader) buildSnapshot(current publication.Publication) (*Snapshot, error) {
	snapshot := &Snapshot{Publication: current}
	if current.IsPublished() {
		parsed, err := l.publications.ReadScoreboard(current)
		if err != nil {
			return nil, fmt.Errorf("read scoreboard: %w", err)
		}
		snapshot.Title, snapshot.HTML = parsed.Title(), parsed.RenderWebHTML()
	}

	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false) // Escaping every angle bracket would double the size.
	err := encoder.Encode(update{
		Version: current.Version(), UpdatedAt: current.ChangedAt.UTC(), Title: snapshot.Title, HTML: snapshot.HTML,
	})
	if err != nil {
		return nil, fmt.Errorf("encode update: %w", err)
	}
	snapshot.UpdateJSON = encoded.Bytes()
	if snapshot.message, err = websocket.NewPreparedMessage(websocket.TextMessage, snapshot.UpdateJSON); err != nil {
		return nil, fmt.Errorf("prepare update: %w", err)
	}
	return snapshot, nil
}
