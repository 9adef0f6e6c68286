// Package lexicon holds the parser's vocabulary: phrases by class, loaded from data/*.txt.
package lexicon

import "slices"

// Value is the text left of "=" on a lexicon line. Number is set when that text is an integer.
type Value struct {
	Label  string
	Number int
}

// Node is a node of the phrase trie. Each edge is one normalized word.
type Node struct {
	// reachable holds the classes of the phrases that end at or below this node.
	reachable ClassSet
	// terminal holds the classes of the phrases that end at this node.
	terminal ClassSet
	// childFilter is a Bloom filter of childIDs, which spares most searches.
	childFilter uint64
	// childIDs is sorted, and holds the word of each of children.
	childIDs []WordID
	children []*Node
	// entries holds the phrases that have a value.
	entries []entry
}

type entry struct {
	class Class
	value Value
}

// GetChild returns the node reached by appending word, or nil.
func (n *Node) GetChild(word WordID) *Node {
	if n.childFilter&(1<<(word%bitsPerWord)) == 0 {
		return nil
	}
	return n.findChild(word)
}

func (n *Node) findChild(word WordID) *Node {
	if index, exists := slices.BinarySearch(n.childIDs, word); exists {
		return n.children[index]
	}
	return nil
}

// CanReach reports whether a phrase of class ends at or below n. It is false for a nil node.
func (n *Node) CanReach(class Class) bool {
	return n != nil && n.reachable.Has(class)
}

// CanReachAny is CanReach for any of classes.
func (n *Node) CanReachAny(classes *ClassSet) bool {
	return n != nil && n.reachable.intersects(classes)
}

// IsTerminal reports whether a phrase of class ends at n.
func (n *Node) IsTerminal(class Class) bool {
	return n.terminal.Has(class)
}

// GetValue returns the value of the phrase of class that ends at n, or the zero Value.
func (n *Node) GetValue(class Class) Value {
	for index := range n.entries {
		if n.entries[index].class == class {
			return n.entries[index].value
		}
	}
	return Value{}
}

func (n *Node) insertPhrase(words []WordID, class Class, value Value) {
	node := n
	for _, word := range words {
		index, exists := slices.BinarySearch(node.childIDs, word)
		if !exists {
			node.childIDs, node.children = slices.Insert(node.childIDs, index, word), slices.Insert(node.children, index, &Node{})
			node.childFilter |= 1 << (word % bitsPerWord)
		}
		node = node.children[index]
		node.reachable.add(class)
	}
	if value != (Value{}) && !node.terminal.Has(class) {
		node.entries = append(node.entries, entry{class, value})
	}
	node.terminal.add(class)
}
