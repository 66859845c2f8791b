package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SignInMethod says how the members of a company sign in.
type SignInMethod string

// The sign-in methods.
const (
	SignInLocal     SignInMethod = "local"
	SignInCorporate SignInMethod = "corporate"
	SignInBoth      SignInMethod = "both"
)

// AllowsPassword reports whether members can sign in with a password.
func (m SignInMethod) AllowsPassword() bool { return m != SignInCorporate }

// AllowsCorporate reports whether members can sign in through the company's OIDC provider.
func (m SignInMethod) AllowsCorporate() bool { return m != SignInLocal }

// Company is a tenant. OIDCClientSecret is encrypted.
type Company struct {
	ID               uuid.UUID
	Name             string
	EmailDomain      string
	AllowedSignIn    SignInMethod
	OIDCIssuer       string `gorm:"column:oidc_issuer"`
	OIDCClientID     string `gorm:"column:oidc_client_id"`
	OIDCClientSecret []byte `gorm:"column:oidc_client_secret"`
	OIDCVerified     bool   `gorm:"column:oidc_verified"`
	SuspendedAt      *time.Time
	CreatedAt        time.Time
}

// LoadCompany returns the company, suspended or not.
func LoadCompany(db *gorm.DB, companyID uuid.UUID) (Company, error) {
	var company Company
	if err := db.Where("id = ?", companyID).Take(&company).Error; err != nil {
		return Company{}, fmt.Errorf("load company %s: %w", companyID, err)
	}
	return company, nil
}

// LockCompany loads the company and serializes the transactions that administer it.
func LockCompany(tx *gorm.DB, companyID uuid.UUID) (Company, error) {
	return LoadCompany(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), companyID)
}
