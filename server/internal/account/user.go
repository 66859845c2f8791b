package account

import (
	"errors"
	"fmt"
	"net/http"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/apierror"
)

// User is a member of a company. A removed user keeps their row, so that history keeps its names.
// PasswordHash is empty for an account without a password; TOTPSecret is encrypted.
type User struct {
	ID           uuid.UUID
	CompanyID    uuid.UUID
	Company      Company `gorm:"->"`
	Email        string
	DisplayName  string
	Role         Role
	PasswordHash string
	TOTPSecret   []byte `gorm:"column:totp_secret"`
	TOTPEnabled  bool   `gorm:"column:totp_enabled"`
	OIDCIssuer   string `gorm:"column:oidc_issuer"`
	OIDCSubject  string `gorm:"column:oidc_subject"`
	RemovedAt    *time.Time
	CreatedAt    time.Time
}

// IsAuthorized reports whether the user is a member of a company that is not suspended.
func (u User) IsAuthorized() bool {
	return u.RemovedAt == nil && u.Company.SuspendedAt == nil
}

// CanUsePassword reports whether the user has a password and the company allows passwords.
func (u User) CanUsePassword() bool {
	return u.PasswordHash != "" && u.Company.AllowedSignIn.AllowsPassword()
}

// IsCorporateLinked reports whether the user has an identity at the company's current OIDC provider.
func (u User) IsCorporateLinked() bool {
	return u.OIDCSubject != "" && u.OIDCIssuer == u.Company.OIDCIssuer
}

// AsActor returns the user as the actor of an audit entry.
func (u User) AsActor() Principal {
	return Principal{UserID: u.ID, CompanyID: u.CompanyID}
}

// CreateUser inserts user with permissions. It answers 409 when an active member has the address.
func CreateUser(tx *gorm.DB, user User, permissions []Permission) error {
	err := tx.Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.New(http.StatusConflict, "email_taken", "This address already has a Nocturn account.")
	}
	if err != nil {
		return fmt.Errorf("create user in company %s: %w", user.CompanyID, err)
	}
	return ReplacePermissions(tx, user.ID, permissions)
}

// LoadUser returns the user with their company, removed or not.
func LoadUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	if err := db.Joins("Company").Where("users.id = ?", userID).Take(&user).Error; err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

// FindUserByEmail returns the active member with the address, or else the one removed last.
func FindUserByEmail(db *gorm.DB, email string) (User, error) {
	var user User
	err := db.Joins("Company").Where("users.email = ?", NormalizeEmail(email)).
		Order("users.removed_at DESC NULLS FIRST").Take(&user).Error
	if err != nil {
		return User{}, fmt.Errorf("find user by e-mail address: %w", err)
	}
	return user, nil
}

// UpdateUser sets columns of userID.
func UpdateUser(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	if err := tx.Table("users").Where("id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	return nil
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// ParseEmail validates and normalizes an address. It accepts the form "Name <address>".
func ParseEmail(text string) (string, error) {
	address, err := mail.ParseAddress(strings.TrimSpace(text))
	if err != nil || strings.ContainsAny(address.Address, " \t") {
		return "", apierror.NewInvalid("email", "Enter an e-mail address such as name@company.com.")
	}
	return NormalizeEmail(address.Address), nil
}

// GetEmailDomain returns the part of a normalized address after the last "@".
func GetEmailDomain(email string) string {
	return email[strings.LastIndex(email, "@")+1:]
}

// ParseName collapses the white space in a name, and rejects an empty one as an error of field.
func ParseName(field, text string) (string, error) {
	name := strings.Join(strings.Fields(text), " ")
	if name == "" {
		return "", apierror.NewInvalid(field, "Enter a name.")
	}
	return name, nil
}
