package lexicon

const bitsPerWord = 64

// ClassSet is a bit set of classes.
type ClassSet [maxClassCount / bitsPerWord]uint64

// NewClassSet returns the set of classes.
func NewClassSet(classes ...Class) ClassSet {
	var set ClassSet
	for _, class := range classes {
		set.add(class)
	}
	return set
}

func (s *ClassSet) add(class Class) {
	s[class/bitsPerWord] |= 1 << (class % bitsPerWord)
}

// AddAll adds the classes of other.
func (s *ClassSet) AddAll(other *ClassSet) {
	for index := range s {
		s[index] |= other[index]
	}
}

// Has reports whether class is in the set.
func (s *ClassSet) Has(class Class) bool {
	return s[class/bitsPerWord]&(1<<(class%bitsPerWord)) != 0
}

func (s *ClassSet) intersects(other *ClassSet) bool {
	var shared uint64
	for index := range s {
		shared |= s[index] & other[index]
	}
	return shared != 0
}
