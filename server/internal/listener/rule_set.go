package listener

import (
	"fmt"
	"iter"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

// RuleSet is an immutable snapshot of one company's enabled subscriptions, prepared for matching.
type RuleSet struct {
	revision  int64
	rules     []*compiledRule
	rulesByID map[uuid.UUID]*compiledRule
}

type compiledRule struct {
	listener      *Listener
	matcher       *incident.Matcher
	subscriptions []*Subscription
}

// IterateMatches yields the subscriptions whose rule matches target, oldest listener first.
func (r *RuleSet) IterateMatches(target *incident.Incident, now time.Time) iter.Seq[*Subscription] {
	return r.iterateSubscriptions(func(rule *compiledRule) bool { return rule.matcher.Matches(target, now) })
}

// IterateCovering yields the subscriptions whose rule can match an incident of sourceID.
func (r *RuleSet) IterateCovering(sourceID uuid.UUID) iter.Seq[*Subscription] {
	return r.iterateSubscriptions(func(rule *compiledRule) bool { return rule.listener.Rule.CoversSource(sourceID) })
}

// IterateAll yields every subscription.
func (r *RuleSet) IterateAll() iter.Seq[*Subscription] {
	return r.iterateSubscriptions(func(*compiledRule) bool { return true })
}

// ListSubscriptions returns the enabled subscriptions to listenerID; none when it is deleted.
func (r *RuleSet) ListSubscriptions(listenerID uuid.UUID) []*Subscription {
	if rule, exists := r.rulesByID[listenerID]; exists {
		return rule.subscriptions
	}
	return nil
}

func (r *RuleSet) iterateSubscriptions(isSelected func(*compiledRule) bool) iter.Seq[*Subscription] {
	return func(yield func(*Subscription) bool) {
		for _, rule := range r.rules {
			if !isSelected(rule) {
				continue
			}
			for _, subscription := range rule.subscriptions {
				if !yield(subscription) {
					return
				}
			}
		}
	}
}

// RuleCache keeps a RuleSet per company, so that a batch costs one single-row query instead of
// loading every listener. It is never stale: triggers change the revision with each write.
// The zero value is ready to use.
type RuleCache struct {
	ruleSetsByCompany sync.Map
}

// LoadRuleSet returns the current rules of companyID.
func (c *RuleCache) LoadRuleSet(db *gorm.DB, companyID uuid.UUID) (*RuleSet, error) {
	cached, _ := c.ruleSetsByCompany.Load(companyID)
	if ruleSet, isCached := cached.(*RuleSet); isCached {
		isCurrent, err := database.CheckCondition(db, "(SELECT value FROM listener_revision) = ?", ruleSet.revision)
		if err != nil {
			return nil, fmt.Errorf("check listener revision: %w", err)
		}
		if isCurrent {
			return ruleSet, nil
		}
	}

	// The revision is read first, so a concurrent write can only cause a needless reload.
	var revision int64
	if err := db.Raw("SELECT value FROM listener_revision").Row().Scan(&revision); err != nil {
		return nil, fmt.Errorf("read listener revision: %w", err)
	}
	ruleSet, err := buildRuleSet(db, companyID)
	if err != nil {
		return nil, err
	}
	ruleSet.revision = revision
	c.ruleSetsByCompany.Store(companyID, ruleSet)
	return ruleSet, nil
}

func buildRuleSet(db *gorm.DB, companyID uuid.UUID) (*RuleSet, error) {
	var listeners []*Listener
	if err := db.Where("company_id = ?", companyID).Order("position").Find(&listeners).Error; err != nil {
		return nil, fmt.Errorf("list listeners of company %s: %w", companyID, err)
	}
	var subscriptions []*Subscription
	err := selectSubscriptions(db).Where("listeners.company_id = ? AND is_enabled", companyID).Find(&subscriptions).Error
	if err != nil {
		return nil, fmt.Errorf("list subscriptions of company %s: %w", companyID, err)
	}

	ruleSet := &RuleSet{rulesByID: make(map[uuid.UUID]*compiledRule, len(listeners))}
	for _, listener := range listeners {
		rule := &compiledRule{listener: listener, matcher: incident.NewMatcher(listener.Rule.ToFilter())}
		ruleSet.rules = append(ruleSet.rules, rule)
		ruleSet.rulesByID[listener.ID] = rule
	}
	for _, subscription := range subscriptions {
		// A listener that was created between the two queries is picked up by the next revision.
		if rule, exists := ruleSet.rulesByID[subscription.ListenerID]; exists {
			subscription.Listener = rule.listener
			rule.subscriptions = append(rule.subscriptions, subscription)
		}
	}
	return ruleSet, nil
}
